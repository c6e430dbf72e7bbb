import type {RouteInput, User as UserReply} from '@noshnod/contract';
import Friendship from '../../entities/Friendship';
import Membership from '../../entities/Membership';
import User from '../../entities/User';
import {toUserReply} from '../../factories/userReply';
import {otherParty} from '../../rules/friendships';
import {transact, type Transaction} from '../../utils/transact';
import type {Context} from '../Context';
import {announceGroupChange} from '../groups/announceGroupChange';
import {lockActingUser} from './standing';

type Changes = RouteInput<'updateMe'> & Partial<Pick<User, 'photoUrl'>>;

async function announceToOthers(context: Context, transaction: Transaction, userId: string): Promise<void> {
    const {manager, afterCommit} = transaction;
    for (const {groupId} of await manager.findBy(Membership, {userId})) {
        await announceGroupChange(context, transaction, groupId);
    }
    const friendships = await manager.findBy(Friendship, [{requesterId: userId}, {addresseeId: userId}]);
    const otherIds = friendships.map(friendship => otherParty(friendship, userId));
    afterCommit(() => context.connections.tell(otherIds, {type: 'friends.changed'}));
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
