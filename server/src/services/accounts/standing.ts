import type {EntityManager} from 'typeorm';
import User from '../../entities/User';
import Refusal from '../../utils/Refusal';

export const signedOut = (): Refusal => new Refusal('unauthorized', 'You have been signed out. Sign in again.');

export function requireGoodStanding(user: Pick<User, 'deletedAt' | 'suspendedAt'>): void {
    if (user.deletedAt) {
        throw new Refusal('account_deleted', 'This account was deleted. Create a new one to keep using Noshnod.');
    }
    if (user.suspendedAt) {
        throw new Refusal('suspended', 'This account is suspended. Contact support if you think that is a mistake.');
    }
}

/** For whatever shows an account to other people. */
export function requireName(user: User): void {
    if (user.displayName === null) {
        throw new Refusal('name_required', 'Choose a display name first, so that others know who you are.');
    }
}

/** Holds an account still until the transaction ends. Accounts are locked before groups, and groups before sessions. */
export function lockUser(manager: EntityManager, userId: string): Promise<User> {
    return manager.findOneOrFail(User, {where: {id: userId}, lock: {mode: 'for_no_key_update'}});
}

/** Locks the account that is acting, so that nothing is added to it behind a deletion or suspension under way. */
export async function lockActingUser(manager: EntityManager, userId: string): Promise<User> {
    const user = await lockUser(manager, userId);
    requireGoodStanding(user);
    return user;
}
