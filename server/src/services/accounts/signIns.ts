import type {Grant} from '@noshnod/contract';
import {In, MoreThan, type FindOptionsWhere} from 'typeorm';
import SignIn from '../../entities/SignIn';
import User from '../../entities/User';
import {toUserReply} from '../../factories/userReply';
import {transact, type Transaction} from '../../utils/database/transact';
import {digest} from '../../utils/secrets';
import type {Context} from '../Context';
import {caps} from '../limits/caps';
import {signAccessToken} from './accessTokens';
import {chainHashOf, firstRefreshToken, nextRefreshToken} from './refreshTokens';
import {lockActingUser, requireGoodStanding, signedOut} from './standing';

const UNUSED_LIFETIME_MS = 180 * 24 * 60 * 60_000;

const nextExpiry = ({clock}: Context): Date => new Date(clock.now().getTime() + UNUSED_LIFETIME_MS);

/** Their devices go with them, and their sockets close. */
export async function revokeSignIns(
    {connections}: Context,
    {manager, afterCommit}: Transaction,
    which: FindOptionsWhere<SignIn>,
): Promise<void> {
    const ids = (await manager.findBy(SignIn, which)).map(({id}) => id);
    if (ids.length > 0) {
        await manager.delete(SignIn, ids);
        afterCommit(() => connections.disconnect(ids));
    }
}

/** Closes an account's sockets, and leaves its sign-ins in place. */
export async function closeSockets(
    {connections}: Context,
    {manager, afterCommit}: Transaction,
    userId: string,
): Promise<void> {
    const signIns = await manager.findBy(SignIn, {userId});
    afterCommit(() => connections.disconnect(signIns.map(({id}) => id)));
}

/** Signs a phone in to an account that the transaction has locked. */
export async function openSignIn(context: Context, transaction: Transaction, user: User): Promise<Grant> {
    const {manager} = transaction;
    const surplus = await manager.find(SignIn, {
        where: {userId: user.id},
        order: {expiresAt: 'DESC'},
        skip: caps.signIns - 1,
    });
    if (surplus.length > 0) {
        await revokeSignIns(context, transaction, {id: In(surplus.map(({id}) => id))});
    }
    const refreshToken = firstRefreshToken();
    const signIn = await manager.save(SignIn, {
        userId: user.id,
        chainHash: chainHashOf(refreshToken),
        tokenHash: digest(refreshToken),
        expiresAt: nextExpiry(context),
    });
    return {accessToken: await signAccessToken(context, signIn), refreshToken, user: toUserReply(user)};
}

/** Signs in someone whose identity the caller has already established. */
export function grantSignIn(context: Context, userId: string): Promise<Grant> {
    return transact(context.db, async transaction =>
        openSignIn(context, transaction, await lockActingUser(transaction.manager, userId)),
    );
}

export function signOut(context: Context, refreshToken: string): Promise<void> {
    return transact(context.db, transaction =>
        revokeSignIns(context, transaction, {chainHash: chainHashOf(refreshToken)}),
    );
}

export async function refreshSignIn(context: Context, presentedToken: string): Promise<Grant> {
    const {manager} = context.db;
    const signIn = await manager.findOneBy(SignIn, {chainHash: chainHashOf(presentedToken)});
    if (!signIn) {
        throw signedOut();
    }
    const user = await manager.findOneByOrFail(User, {id: signIn.userId});
    requireGoodStanding(user);

    // The token is good if it is the newest, or if its successor is: then the last reply may have been lost.
    const refreshToken = nextRefreshToken(context.settings.JWT_SECRET, presentedToken);
    const {affected} = await manager.update(
        SignIn,
        {
            id: signIn.id,
            tokenHash: In([digest(presentedToken), digest(refreshToken)]),
            expiresAt: MoreThan(context.clock.now()),
        },
        {tokenHash: digest(refreshToken), expiresAt: nextExpiry(context)},
    );
    if (!affected) {
        await signOut(context, presentedToken);
        throw signedOut();
    }
    return {accessToken: await signAccessToken(context, signIn), refreshToken, user: toUserReply(user)};
}
