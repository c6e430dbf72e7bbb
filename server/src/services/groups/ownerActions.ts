import type {Group as GroupReply} from '@noshnod/contract';
import Group from '../../entities/Group';
import Membership from '../../entities/Membership';
import Removal from '../../entities/Removal';
import {transact, type Transaction} from '../../utils/database/transact';
import Refusal from '../../utils/Refusal';
import {lockGroup} from '../access';
import type {Context} from '../Context';
import {announceGroupChange} from './announceGroupChange';
import {describeGroup} from './describeGroups';
import {drawInviteCode} from './drawInviteCode';
import {announceToInvitees, withdrawInvitations} from './invitations';
import {endMembership} from './leaving';

/** Runs `change` on the locked group if the user owns it, and gives the group as it is afterward. */
function asOwner(
    context: Context,
    userId: string,
    groupId: string,
    change: (transaction: Transaction, group: Group) => Promise<void>,
): Promise<GroupReply> {
    return transact(context.db, async transaction => {
        const {manager} = transaction;
        const group = await lockGroup(manager, groupId, userId);
        if (group.ownerId !== userId) {
            throw new Refusal('forbidden', 'Only the group’s owner can do that. Ask them.');
        }
        await change(transaction, group);
        return describeGroup(manager, userId, await manager.findOneByOrFail(Group, {id: groupId}));
    });
}

export function renameGroup(context: Context, userId: string, groupId: string, name: string): Promise<GroupReply> {
    return asOwner(context, userId, groupId, async transaction => {
        await transaction.manager.update(Group, groupId, {name});
        await announceGroupChange(context, transaction, groupId);
        await announceToInvitees(context, transaction, {groupId});
    });
}

/** Voids the old code, and the invitations that carry it. */
export function regenerateCode(context: Context, userId: string, groupId: string): Promise<GroupReply> {
    return asOwner(context, userId, groupId, async transaction => {
        await transaction.manager.update(Group, groupId, {inviteCode: await drawInviteCode(transaction.manager)});
        await withdrawInvitations(context, transaction, {groupId});
        await announceGroupChange(context, transaction, groupId);
    });
}

export function removeMember(context: Context, userId: string, groupId: string, memberId: string): Promise<GroupReply> {
    return asOwner(context, userId, groupId, async (transaction, group) => {
        const {manager} = transaction;
        if (memberId === userId) {
            throw new Refusal('invalid_input', 'You cannot remove yourself. Leave the group instead.');
        }
        const member = {groupId, userId: memberId};
        if (await manager.existsBy(Membership, member)) {
            await endMembership(context, transaction, group, memberId);
            await manager.insert(Removal, member);
        } else if (!(await manager.existsBy(Removal, member))) {
            throw new Refusal('not_found', 'That person has already left. Regenerate the code to keep them out.');
        }
    });
}
