import type {EntityManager} from 'typeorm';
import Block from '../entities/Block';
import Group from '../entities/Group';
import Membership from '../entities/Membership';
import Refusal from '../utils/Refusal';

// Outsiders get the same answer whether or not the group exists.
const noSuchGroup = (): Refusal => new Refusal('not_found', 'This group is gone, or you are no longer in it.');

export async function requireMember(manager: EntityManager, groupId: string, userId: string): Promise<void> {
    if (!(await manager.existsBy(Membership, {groupId, userId}))) {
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
    const group = await manager.findOne(Group, {where: {id: groupId}, lock: {mode: 'for_no_key_update'}});
    return group && (await manager.existsBy(Membership, {groupId, userId})) ? group : null;
}

/** Longest-standing first. */
export async function listMemberIds(manager: EntityManager, groupId: string): Promise<string[]> {
    const memberships = await manager.find(Membership, {where: {groupId}, order: {joinedAt: 'ASC', userId: 'ASC'}});
    return memberships.map(({userId}) => userId);
}

/** The people whose messages, notes, photos and notifications are kept from this user. */
export async function listBlockedIds(manager: EntityManager, userId: string): Promise<Set<string>> {
    const blocks = await manager.findBy(Block, {blockerId: userId});
    return new Set(blocks.map(({blockedId}) => blockedId));
}
