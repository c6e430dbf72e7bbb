import type {RouteInput, User as UserReply} from '@noshnod/contract';
import Membership from '../../entities/Membership';
import User from '../../entities/User';
import {toUserReply} from '../../factories/userReply';
import {transact, type Transaction} from '../../utils/database/transact';
import type {Context} from '../Context';
import {announceGroupChange} from '../groups/announceGroupChange';
import {announceToInvitees} from '../groups/invitations';
import {announceToFriends} from '../people/announceToFriends';
import {lockActingUser} from './standing';

type Changes = RouteInput<'updateMe'> & Partial<Pick<User, 'photoUrl'>>;

async function announceToOthers(context: Context, transaction: Transaction, userId: string): Promise<void> {
    for (const {groupId} of await transaction.manager.findBy(Membership, {userId})) {
        await announceGroupChange(context, transaction, groupId);
    }
    await announceToFriends(context, transaction, userId);
    await announceToInvitees(context, transaction, {inviterId: userId});
}

/** Changes an account that the transaction has locked, and tells every phone that shows it. */
export async function saveProfile(
    context: Context,
    transaction: Transaction,
    user: User,
    changes: Changes,
): Promise<UserReply> {
    const saved = await transaction.manager.save(User, {...user, ...changes});
    transaction.afterCommit(() => context.connections.tell([user.id], {type: 'account.changed'}));
    if (saved.displayName !== user.displayName || saved.photoUrl !== user.photoUrl) {
        await announceToOthers(context, transaction, user.id);
    }
    return toUserReply(saved);
}

export async function getProfile({db}: Context, userId: string): Promise<UserReply> {
    return toUserReply(await db.manager.findOneByOrFail(User, {id: userId}));
}

export function updateProfile(context: Context, userId: string, changes: RouteInput<'updateMe'>): Promise<UserReply> {
    return transact(context.db, async transaction =>
        saveProfile(context, transaction, await lockActingUser(transaction.manager, userId), changes),
    );
}
