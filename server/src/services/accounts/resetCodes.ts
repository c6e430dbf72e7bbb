import type {Grant, RouteInput} from '@noshnod/contract';
import {MoreThan} from 'typeorm';
import ResetCode from '../../entities/ResetCode';
import User from '../../entities/User';
import {transact} from '../../utils/database/transact';
import {hashPassword} from '../../utils/passwordHashes';
import Refusal from '../../utils/Refusal';
import {digest, randomCode} from '../../utils/secrets';
import type {Context} from '../Context';
import {guessSecret} from '../limits/guesses';
import {findPasswordAccount} from './passwordSignIn';
import {openSignIn, revokeSignIns} from './signIns';
import {lockUser, requireGoodStanding} from './standing';

// Without the letters and digits that look alike.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const RESET_CODE_HOURS = 24;

const hashOf = (typed: string): string => digest(typed.toUpperCase().replace(/[^A-Z\d]/g, ''));

const wrongCode = (): Refusal =>
    new Refusal(
        'invalid_reset_code',
        'That code is wrong, used or expired. Check it and the email, or ask for a new one.',
    );

/** Voids any earlier code of the account. */
export async function issueResetCode({db, clock}: Context, userId: string): Promise<string> {
    const code = Array.from({length: 4}, () => randomCode(ALPHABET, 4)).join('-');
    const expiresAt = new Date(clock.now().getTime() + RESET_CODE_HOURS * 60 * 60_000);
    await db.manager.upsert(ResetCode, {userId, codeHash: hashOf(code), expiresAt}, ['userId']);
    return code;
}

/** Signs every phone out, and this one in. */
export function resetPassword(
    context: Context,
    {email, code, password}: RouteInput<'resetPassword'>,
    address: string,
): Promise<Grant> {
    return guessSecret(context, {target: `reset code of ${email}`, address}, async () => {
        const passwordHash = await hashPassword(password);
        const userId = (await findPasswordAccount(context.db.manager, email))?.id;
        if (!userId) {
            throw wrongCode();
        }
        return transact(context.db, async transaction => {
            const {manager} = transaction;
            const user = await lockUser(manager, userId);
            const expiresAt = MoreThan(context.clock.now());
            const {affected} = await manager.delete(ResetCode, {userId, codeHash: hashOf(code), expiresAt});
            if (!affected) {
                throw wrongCode();
            }
            requireGoodStanding(user);
            await manager.update(User, userId, {passwordHash});
            await revokeSignIns(context, transaction, {userId});
            return openSignIn(context, transaction, user);
        });
    });
}
