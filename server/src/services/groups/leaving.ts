import Group from '../../entities/Group';
import Membership from '../../entities/Membership';
import {transact, type Transaction} from '../../utils/database/transact';
import {listMemberIds, lockGroup, lockGroupIfMember} from '../access';
import {lockUser} from '../accounts/standing';
import type {Context} from '../Context';
import {leaveActiveSession} from '../sessions/leaveActiveSession';
import {announceGroupChange} from './announceGroupChange';
import {withdrawInvitations} from './invitations';

/** Takes a member out of a group that the transaction has locked. */
export async function endMembership(
    context: Context,
    transaction: Transaction,
    group: Group,
    userId: string,
): Promise<void> {
    const {manager, afterCommit} = transaction;
    const groupId = group.id;
    await leaveActiveSession(context, transaction, groupId, userId);
    await withdrawInvitations(context, transaction, {groupId, inviterId: userId});
    await manager.delete(Membership, {groupId, userId});
    afterCommit(() => context.connections.tell([userId], {type: 'group.removed', groupId}));

    const [longestStandingId] = await listMemberIds(manager, groupId);
    if (!longestStandingId) {
        await manager.delete(Group, groupId);
        return;
    }
    if (group.ownerId === userId) {
        await manager.update(Group, groupId, {ownerId: longestStandingId});
        await manager.update(Membership, {groupId, userId: longestStandingId}, {role: 'owner'});
    }
    await announceGroupChange(context, transaction, groupId);
}

export function leaveGroup(context: Context, userId: string, groupId: string): Promise<void> {
    return transact(context.db, async transaction =>
        endMembership(context, transaction, await lockGroup(transaction.manager, groupId, userId), userId),
    );
}

/**
 * Leaves one group per transaction, since holding several sessions' locks could deadlock with the swipe writer.
 * `finish` runs in the transaction that finds none left, while the account is locked and can join no other.
 */
export async function leaveEveryGroup(
    context: Context,
    userId: string,
    finish?: (transaction: Transaction, leftGroupIds: string[]) => Promise<void>,
): Promise<void> {
    const leftGroupIds: string[] = [];
    let isFinished = false;
    while (!isFinished) {
        isFinished = await transact(context.db, async transaction => {
            const {manager} = transaction;
            await lockUser(manager, userId);
            const membership = await manager.findOneBy(Membership, {userId});
            if (!membership) {
                await finish?.(transaction, leftGroupIds);
                return true;
            }
            const group = await lockGroupIfMember(manager, membership.groupId, userId);
            if (group) {
                await endMembership(context, transaction, group, userId);
                leftGroupIds.push(group.id);
            }
            return false;
        });
    }
}
