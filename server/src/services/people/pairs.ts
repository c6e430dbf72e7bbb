import {Any, type EntityManager, type FindOptionsWhere} from 'typeorm';
import type Friendship from '../../entities/Friendship';
import User from '../../entities/User';
import Refusal from '../../utils/Refusal';
import {requireGoodStanding} from '../accounts/standing';

export const noSuchPerson = (): Refusal =>
    new Refusal('not_found', 'This person is no longer on Noshnod. Go back and refresh the list.');

/** Selects the friendships and requests, in either direction, between a user and some others. */
export function between(userId: string, otherIds: string[]): FindOptionsWhere<Friendship>[] {
    return [
        {requesterId: userId, addresseeId: Any(otherIds)},
        {requesterId: Any(otherIds), addresseeId: userId},
    ];
}

export function involving(userId: string): FindOptionsWhere<Friendship>[] {
    return [{requesterId: userId}, {addresseeId: userId}];
}

/** Selects a user's friendships, and the requests that they have sent and not taken back. */
export function chosenBy(userId: string): FindOptionsWhere<Friendship>[] {
    return [
        {requesterId: userId, withdrawn: false},
        {addresseeId: userId, status: 'accepted'},
    ];
}

/** Locks two accounts, in id order, so that what they do to each other happens one thing at a time. */
export async function lockPair(
    manager: EntityManager,
    userId: string,
    otherId: string,
): Promise<{user: User; other: User}> {
    if (userId === otherId) {
        throw new Refusal('invalid_input', 'That is your own account. Choose someone else.');
    }
    const both = await manager.find(User, {
        where: {id: Any([userId, otherId])},
        order: {id: 'ASC'},
        lock: {mode: 'for_no_key_update'},
    });
    const user = both.find(({id}) => id === userId);
    const other = both.find(({id}) => id === otherId);
    // An account without a name is deleted, or has not met anyone yet.
    if (!user || !other?.displayName) {
        throw noSuchPerson();
    }
    requireGoodStanding(user);
    return {user, other};
}
