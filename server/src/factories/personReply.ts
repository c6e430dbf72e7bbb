import type {Person} from '@noshnod/contract';
import type User from '../entities/User';

/** `blockedIds` are the people whom the viewer has blocked. */
export function toPerson(user: Pick<User, 'id' | 'displayName' | 'photoUrl'>, blockedIds: ReadonlySet<string>): Person {
    return {
        id: user.id,
        // An account needs a name before anyone can meet it, so only a deleted one lacks it here.
        displayName: user.displayName ?? 'Deleted account',
        photoUrl: blockedIds.has(user.id) ? null : user.photoUrl,
    };
}

export function byName(one: Person, other: Person): number {
    return one.displayName.localeCompare(other.displayName, 'en') || one.id.localeCompare(other.id);
}
