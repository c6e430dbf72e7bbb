import type {EntityManager} from 'typeorm';
import type Block from '../entities/Block';
import type Group from '../entities/Group';
import type Membership from '../entities/Membership';
import Refusal from '../utils/Refusal';

// Nearly every request runs some of these, and building such a small query takes longer than running it.

// Outsiders get the same answer whether or not the group exists.
const noSuchGroup = (): Refusal => new Refusal('not_found', 'This group is gone, or you are no longer in it.');

async function isMember(manager: EntityManager, groupId: string, userId: string): Promise<boolean> {
    const rows = await manager.query('SELECT FROM memberships WHERE "groupId" = $1 AND "userId" = $2', [
        groupId,
        userId,
    ]);
    return rows.length > 0;
}

export async function requireMember(manager: EntityManager, groupId: string, userId: string): Promise<void> {
    if (!(await isMember(manager, groupId, userId))) {
        throw noSuchGroup();
    }
}

/**
 * Holds a group's membership still until the transaction ends, on behalf of one of its members. Whatever changes a
 * group's members or a session's participants takes this lock first, and a session's lock second.
 */
export async function lockGroup(manager: EntityManager, groupId: string, userId: string): Promise<Group> {
    const group = await lockGroupIfMember(manager, groupId, userId);
    if (!group) {
        throw noSuchGroup();
    }
    return group;
}

export async function lockGroupIfMember(
    manager: EntityManager,
    groupId: string,
    userId: string,
): Promise<Group | null> {
    const [group] = await manager.query<Group[]>('SELECT * FROM groups WHERE id = $1 FOR NO KEY UPDATE', [groupId]);
    return group && (await isMember(manager, groupId, userId)) ? group : null;
}

/** Longest-standing first. */
export async function listMemberIds(manager: EntityManager, groupId: string): Promise<string[]> {
    const memberships = await manager.query<Membership[]>(
        'SELECT "userId" FROM memberships WHERE "groupId" = $1 ORDER BY "joinedAt", "userId"',
        [groupId],
    );
    return memberships.map(({userId}) => userId);
}

/** The people whose messages, notes, photos and notifications are kept from this user. */
export async function listBlockedIds(manager: EntityManager, userId: string): Promise<Set<string>> {
    const blocks = await manager.query<Block[]>('SELECT "blockedId" FROM blocks WHERE "blockerId" = $1', [userId]);
    return new Set(blocks.map(({blockedId}) => blockedId));
}
