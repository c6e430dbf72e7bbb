import type {RouteInput} from '@noshnod/contract';
import {Not} from 'typeorm';
import ResetCode from '../../entities/ResetCode';
import User from '../../entities/User';
import {transact} from '../../utils/database/transact';
import {hashPassword, verifyPassword} from '../../utils/passwordHashes';
import Refusal from '../../utils/Refusal';
import type {Context} from '../Context';
import {guessSecret} from '../limits/guesses';
import type {Caller} from './authenticate';
import {revokeSignIns} from './signIns';
import {lockActingUser} from './standing';

const wrongPassword = (): Refusal => new Refusal('wrong_password', 'That is not your current password. Try again.');

/** Signs every other phone out. */
export function changePassword(
    context: Context,
    {userId, signInId, address}: Caller & {address: string},
    {currentPassword, newPassword}: RouteInput<'changePassword'>,
): Promise<void> {
    return guessSecret(context, {target: `password of ${userId}`, address}, async () => {
        const {passwordHash: currentHash} = await context.db.manager.findOneByOrFail(User, {id: userId});
        if (!currentHash) {
            throw new Refusal('forbidden', 'This account has no password. Manage it with your sign-in provider.');
        }
        if (!(await verifyPassword(currentHash, currentPassword))) {
            throw wrongPassword();
        }
        const passwordHash = await hashPassword(newPassword);
        await transact(context.db, async transaction => {
            const {manager} = transaction;
            if ((await lockActingUser(manager, userId)).passwordHash !== currentHash) {
                throw wrongPassword();
            }
            await manager.update(User, userId, {passwordHash});
            await manager.delete(ResetCode, {userId});
            await revokeSignIns(context, transaction, {userId, id: Not(signInId)});
        });
    });
}
