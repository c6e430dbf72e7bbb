import type {Group as GroupReply} from '@noshnod/contract';
import {Any, type EntityManager} from 'typeorm';
import Group from '../../entities/Group';
import Membership from '../../entities/Membership';
import User from '../../entities/User';
import {toPerson} from '../../factories/personReply';
import {listBlockedIds} from '../access';
import type {Context} from '../Context';
import {describeLatestSessions} from '../history/latestSessions';

type MemberRow = Pick<User, 'id' | 'displayName' | 'photoUrl'> & Pick<Membership, 'groupId' | 'role' | 'joinedAt'>;

function findMembers(manager: EntityManager, groupIds: string[]): Promise<MemberRow[]> {
    return manager
        .createQueryBuilder(Membership, 'membership')
        .innerJoin(User, 'member', 'member.id = membership.userId')
        .select(['id', '"displayName"', '"photoUrl"', '"groupId"', 'role', '"joinedAt"'])
        .where({groupId: Any(groupIds)})
        .orderBy({'membership.joinedAt': 'ASC', 'membership.userId': 'ASC'})
        .getRawMany<MemberRow>();
}

/** Reads what the viewer sees of these groups, in the same few queries however many there are. */
async function prepareReplies(
    manager: EntityManager,
    viewerId: string,
    groups: Group[],
): Promise<(group: Group) => GroupReply> {
    const groupIds = groups.map(({id}) => id);
    const members = await findMembers(manager, groupIds);
    const blockedIds = await listBlockedIds(manager, viewerId);
    const latest = await describeLatestSessions(manager, groupIds);
    return ({id, name, ownerId, inviteCode, createdAt}) => ({
        id,
        name,
        ownerId,
        inviteCode,
        createdAt: createdAt.toISOString(),
        members: members
            .filter(member => member.groupId === id)
            .map(member => ({
                ...toPerson(member, blockedIds),
                role: member.role,
                joinedAt: member.joinedAt.toISOString(),
            })),
        latestSession: latest.get(id)?.latestSession ?? null,
        lastSetup: latest.get(id)?.lastSetup ?? null,
    });
}

export async function describeGroup(manager: EntityManager, viewerId: string, group: Group): Promise<GroupReply> {
    const toReply = await prepareReplies(manager, viewerId, [group]);
    return toReply(group);
}

/** The most recently joined first. */
export async function listGroups({db}: Context, userId: string): Promise<GroupReply[]> {
    const groups = await db
        .createQueryBuilder(Group, 'group')
        .innerJoin(Membership, 'membership', 'membership.groupId = group.id')
        .where('membership.userId = :userId', {userId})
        .orderBy({'membership.joinedAt': 'DESC', 'group.id': 'ASC'})
        .getMany();
    return groups.map(await prepareReplies(db.manager, userId, groups));
}
