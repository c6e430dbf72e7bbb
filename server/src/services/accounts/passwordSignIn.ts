import {randomUUID} from 'node:crypto';
import type {Credentials, Grant} from '@noshnod/contract';
import {IsNull, Not, type EntityManager} from 'typeorm';
import User from '../../entities/User';
import {insertIfNew} from '../../utils/database/insertIfNew';
import {transact} from '../../utils/database/transact';
import {hashPassword, verifyPassword} from '../../utils/passwordHashes';
import Refusal from '../../utils/Refusal';
import type {Context} from '../Context';
import {guessSecret} from '../limits/guesses';
import {passwordLane} from '../limits/lanes';
import {grantSignIn, openSignIn} from './signIns';
import {lockActingUser} from './standing';

const wrongCredentials = (): Refusal =>
    new Refusal('invalid_credentials', 'That email and password do not match. Check them and try again.');

export function findPasswordAccount(manager: EntityManager, email: string): Promise<User | null> {
    return manager.findOneBy(User, {email, passwordHash: Not(IsNull())});
}

export function register(context: Context, {email, password}: Credentials): Promise<Grant> {
    return passwordLane(async () => {
        const passwordHash = await hashPassword(password);
        const user = {id: randomUUID(), email, passwordHash, createdAt: context.clock.now()};
        if (!(await insertIfNew(context.db.manager, User, user))) {
            throw new Refusal('email_taken', 'That email already has an account. Sign in instead.');
        }
        return grantSignIn(context, user.id);
    });
}

export function logIn(context: Context, {email, password}: Credentials, address: string): Promise<Grant> {
    return guessSecret(context, {target: `password of ${email}`, address}, async () => {
        const found = await findPasswordAccount(context.db.manager, email);
        if (!(await verifyPassword(found?.passwordHash, password)) || !found) {
            throw wrongCredentials();
        }
        return transact(context.db, async transaction => {
            const user = await lockActingUser(transaction.manager, found.id);
            // The password may have been changed, to lock this very caller out, while it was being checked.
            if (user.passwordHash !== found.passwordHash) {
                throw wrongCredentials();
            }
            return openSignIn(context, transaction, user);
        });
    });
}
