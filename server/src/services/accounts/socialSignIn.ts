import type {Grant, RouteInput} from '@noshnod/contract';
import {LessThan} from 'typeorm';
import SpentNonce from '../../entities/SpentNonce';
import User from '../../entities/User';
import {insertIfNew} from '../../utils/database/insertIfNew';
import Refusal from '../../utils/Refusal';
import {digest} from '../../utils/secrets';
import type {Context} from '../Context';
import {grantSignIn} from './signIns';
import {ID_TOKEN_WINDOW_MS, unconfirmed, verifyIdToken} from './verifyIdToken';

/** Anyone who holds an ID token can read its nonce, so only spending the nonce stops a replay. False if it was spent. */
async function spendNonce({db, clock}: Context, authSubject: string, nonce: string): Promise<boolean> {
    const now = clock.now();
    await db.manager.delete(SpentNonce, {expiresAt: LessThan(now)});
    return insertIfNew(db.manager, SpentNonce, {
        hash: digest(`${authSubject} ${nonce}`),
        expiresAt: new Date(now.getTime() + ID_TOKEN_WINDOW_MS),
    });
}

/** Creates the account on its first sign-in. */
export async function logInWithProvider(context: Context, input: RouteInput<'socialLogin'>): Promise<Grant> {
    const {db, settings, clock} = context;
    const provider = settings.OPENID_PROVIDERS.find(({id}) => id === input.provider);
    if (!provider) {
        throw new Refusal('invalid_input', 'That way of signing in is not offered. Choose another.');
    }
    const {authSubject, email} = await verifyIdToken(context, provider, input.idToken, input.nonce);
    if (!(await spendNonce(context, authSubject, input.nonce))) {
        throw unconfirmed(provider);
    }
    await insertIfNew(db.manager, User, {authSubject, email, createdAt: clock.now()});
    const user = await db.manager.findOneByOrFail(User, {authSubject});
    return grantSignIn(context, user.id);
}
