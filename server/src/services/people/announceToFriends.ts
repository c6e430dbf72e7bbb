import Friendship from '../../entities/Friendship';
import {otherParty, relationSeenBy} from '../../rules/friendships';
import type {Transaction} from '../../utils/database/transact';
import type {Context} from '../Context';
import {involving} from './pairs';

/** Tells everyone whose friends or requests include this user that the list has changed. */
export async function announceToFriends(
    {connections}: Context,
    {manager, afterCommit}: Transaction,
    userId: string,
): Promise<void> {
    const otherIds = (await manager.findBy(Friendship, involving(userId)))
        .filter(friendship => relationSeenBy(otherParty(friendship, userId), friendship) !== 'none')
        .map(friendship => otherParty(friendship, userId));
    afterCommit(() => connections.tell(otherIds, {type: 'friends.changed'}));
}
