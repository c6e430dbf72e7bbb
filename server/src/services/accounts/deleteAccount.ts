import type {EntityManager} from 'typeorm';
import Block from '../../entities/Block';
import Device from '../../entities/Device';
import Friendship from '../../entities/Friendship';
import HiddenRestaurant from '../../entities/HiddenRestaurant';
import Photo from '../../entities/Photo';
import Removal from '../../entities/Removal';
import ResetCode from '../../entities/ResetCode';
import User from '../../entities/User';
import type {Transaction} from '../../utils/database/transact';
import type {Context} from '../Context';
import {announceGroupChange} from '../groups/announceGroupChange';
import {withdrawInvitations} from '../groups/invitations';
import {leaveEveryGroup} from '../groups/leaving';
import {announceToFriends} from '../people/announceToFriends';
import {involving} from '../people/pairs';
import {eraseRatings} from '../ratings/eraseRatings';
import {eraseSessionTraces} from '../sessions/eraseSessionTraces';
import {closeSockets} from './signIns';

/** The groups whose phones may hold this account's messages or notes, whether or not it is still in them. */
async function listGroupsWrittenIn(manager: EntityManager, userId: string): Promise<string[]> {
    const sessions = await manager.query<{groupId: string}[]>(
        `SELECT DISTINCT "groupId" FROM sessions
         WHERE "authorId" = $1 OR id = ANY(ARRAY(SELECT DISTINCT "sessionId" FROM messages WHERE "senderId" = $1))`,
        [userId],
    );
    return sessions.map(({groupId}) => groupId);
}

async function erase(context: Context, transaction: Transaction, userId: string): Promise<void> {
    const {manager} = transaction;
    await manager.update(User, userId, {
        authSubject: null,
        email: null,
        passwordHash: null,
        displayName: null,
        photoUrl: null,
        units: null,
        pushEnabled: false,
        deletedAt: context.clock.now(),
    });
    for (const entity of [Photo, Device, HiddenRestaurant, Removal, ResetCode]) {
        await manager.delete(entity, {userId});
    }
    await manager.delete(Block, {blockerId: userId});
    await manager.delete(Friendship, involving(userId));
    await withdrawInvitations(context, transaction, {inviteeId: userId});
    await eraseRatings(manager, userId);
    await eraseSessionTraces(manager, userId);
}

/** The account's sign-ins are kept, so that its other phones learn of the deletion and clear their data. */
export function deleteAccount(context: Context, userId: string): Promise<void> {
    return leaveEveryGroup(context, userId, async (transaction, leftGroupIds) => {
        await announceToFriends(context, transaction, userId);
        for (const groupId of new Set([...leftGroupIds, ...(await listGroupsWrittenIn(transaction.manager, userId))])) {
            await announceGroupChange(context, transaction, groupId);
        }
        await erase(context, transaction, userId);
        await closeSockets(context, transaction, userId);
    });
}
