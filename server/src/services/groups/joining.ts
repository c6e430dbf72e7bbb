import {limits, type Group as GroupReply} from '@noshnod/contract';
import Group from '../../entities/Group';
import Membership from '../../entities/Membership';
import Removal from '../../entities/Removal';
import {transact, type Transaction} from '../../utils/database/transact';
import Refusal from '../../utils/Refusal';
import {listMemberIds} from '../access';
import {lockActingUser, requireName} from '../accounts/standing';
import type {Context} from '../Context';
import {caps} from '../limits/caps';
import {announceGroupChange} from './announceGroupChange';
import {describeGroup} from './describeGroups';
import {drawInviteCode} from './drawInviteCode';
import {withdrawInvitations} from './invitations';

async function addMember(context: Context, transaction: Transaction, group: Group, userId: string): Promise<void> {
    const {manager} = transaction;
    if ((await manager.countBy(Membership, {userId})) >= caps.groups) {
        throw new Refusal('conflict', `You can be in at most ${caps.groups} groups. Leave one first.`);
    }
    const role = group.ownerId === userId ? 'owner' : 'member';
    await manager.insert(Membership, {groupId: group.id, userId, role, joinedAt: context.clock.now()});
    await withdrawInvitations(context, transaction, {groupId: group.id, inviteeId: userId});
    await announceGroupChange(context, transaction, group.id);
}

export function createGroup(context: Context, userId: string, name: string): Promise<GroupReply> {
    return transact(context.db, async transaction => {
        const {manager} = transaction;
        requireName(await lockActingUser(manager, userId));
        const inviteCode = await drawInviteCode(manager);
        const group = await manager.save(Group, {name, ownerId: userId, inviteCode, createdAt: context.clock.now()});
        await addMember(context, transaction, group, userId);
        return describeGroup(manager, userId, group);
    });
}

export function joinGroup(context: Context, userId: string, inviteCode: string): Promise<GroupReply> {
    return transact(context.db, async transaction => {
        const {manager} = transaction;
        requireName(await lockActingUser(manager, userId));
        const group = await manager.findOne(Group, {where: {inviteCode}, lock: {mode: 'for_no_key_update'}});
        if (!group || (await manager.existsBy(Removal, {groupId: group.id, userId}))) {
            throw new Refusal('code_not_found', 'Code not found. Check it, or ask a member for the current one.');
        }
        const memberIds = await listMemberIds(manager, group.id);
        if (!memberIds.includes(userId)) {
            if (memberIds.length >= limits.groupMembers) {
                throw new Refusal(
                    'group_full',
                    `Group is full at ${limits.groupMembers} members. Ask its owner to make room.`,
                );
            }
            await addMember(context, transaction, group, userId);
        }
        return describeGroup(manager, userId, group);
    });
}
