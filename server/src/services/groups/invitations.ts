import type {Invitation as InvitationReply} from '@noshnod/contract';
import {Any, type EntityManager, type FindOptionsWhere} from 'typeorm';
import Friendship from '../../entities/Friendship';
import Group from '../../entities/Group';
import Invitation from '../../entities/Invitation';
import Removal from '../../entities/Removal';
import User from '../../entities/User';
import {toPerson} from '../../factories/personReply';
import {transact, type Transaction} from '../../utils/database/transact';
import Refusal from '../../utils/Refusal';
import {listMemberIds, lockGroup} from '../access';
import type {Context} from '../Context';
import {caps} from '../limits/caps';
import {between} from '../people/pairs';

type Which = FindOptionsWhere<Invitation> | FindOptionsWhere<Invitation>[];
type InvitationRow = Omit<InvitationReply, 'inviter' | 'createdAt'> &
    Pick<User, 'id' | 'displayName' | 'photoUrl'> &
    Pick<Invitation, 'createdAt'>;

/** The lock makes a simultaneous block wait, so that it finds these invitations and withdraws them. */
async function requireFriends(manager: EntityManager, userId: string, otherIds: string[]): Promise<void> {
    const friendships = await manager.find(Friendship, {
        where: between(userId, otherIds),
        lock: {mode: 'for_key_share'},
    });
    if (friendships.filter(({status}) => status === 'accepted').length < otherIds.length) {
        throw new Refusal('forbidden', 'You can invite only your friends. Share the code with anyone else.');
    }
}

export function inviteFriends(context: Context, inviterId: string, groupId: string, userIds: string[]): Promise<void> {
    return transact(context.db, async ({manager, afterCommit}) => {
        const group = await lockGroup(manager, groupId, inviterId);
        const memberIds = await listMemberIds(manager, groupId);
        const inviteeIds = [...new Set(userIds)].filter(id => !memberIds.includes(id));
        await requireFriends(manager, inviterId, inviteeIds);

        const removals = {groupId, userId: Any(inviteeIds)};
        if (group.ownerId === inviterId) {
            await manager.delete(Removal, removals);
        } else if (await manager.existsBy(Removal, removals)) {
            throw new Refusal(
                'forbidden',
                'Someone you picked was removed from this group. Ask the owner to invite them.',
            );
        }

        const createdAt = context.clock.now();
        const invitations = inviteeIds.map(inviteeId => ({groupId, inviteeId, inviterId, createdAt}));
        await manager.upsert(Invitation, invitations, ['groupId', 'inviteeId']);
        afterCommit(() => context.connections.tell(inviteeIds, {type: 'invitations.changed'}));
    });
}

/** Newest first. */
export async function listInvitations({db}: Context, inviteeId: string): Promise<InvitationReply[]> {
    const rows = await db
        .createQueryBuilder(Invitation, 'invitation')
        .innerJoin(Group, 'group', 'group.id = invitation.groupId')
        .innerJoin(User, 'inviter', 'inviter.id = invitation.inviterId')
        .select(['"groupId"', '"inviteCode"', '"displayName"', '"photoUrl"'])
        .addSelect('group.name', 'groupName')
        .addSelect('inviter.id', 'id')
        .addSelect('invitation.createdAt', 'createdAt')
        .where({inviteeId})
        .orderBy('invitation.createdAt', 'DESC')
        .limit(caps.invitations)
        .getRawMany<InvitationRow>();
    return rows.map(({groupId, groupName, inviteCode, createdAt, ...inviter}) => ({
        groupId,
        groupName,
        inviteCode,
        // A block withdraws invitations, so no inviter is blocked.
        inviter: toPerson(inviter, new Set()),
        createdAt: createdAt.toISOString(),
    }));
}

export async function announceToInvitees(
    {connections}: Context,
    {manager, afterCommit}: Transaction,
    which: Which,
): Promise<void> {
    const inviteeIds = (await manager.findBy(Invitation, which)).map(({inviteeId}) => inviteeId);
    afterCommit(() => connections.tell([...new Set(inviteeIds)], {type: 'invitations.changed'}));
}

export async function withdrawInvitations(context: Context, transaction: Transaction, which: Which): Promise<void> {
    await announceToInvitees(context, transaction, which);
    await transaction.manager.delete(Invitation, which);
}

export function declineInvitation(context: Context, inviteeId: string, groupId: string): Promise<void> {
    return transact(context.db, transaction => withdrawInvitations(context, transaction, {groupId, inviteeId}));
}
