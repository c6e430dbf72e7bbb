import {IsNull, Not} from 'typeorm';
import Photo from '../../entities/Photo';
import User from '../../entities/User';
import {transact} from '../../utils/database/transact';
import type {Context} from '../Context';
import {leaveEveryGroup} from '../groups/leaving';
import {announceToFriends} from '../people/announceToFriends';
import {photoUrlOf} from './photos';
import {closeSockets, revokeSignIns} from './signIns';

/** Safe to repeat. The account's sign-ins are kept, so that its phones are told why they are refused. */
export async function suspendAccount(context: Context, userId: string): Promise<void> {
    await transact(context.db, async transaction => {
        const suspension = {suspendedAt: context.clock.now(), photoUrl: null};
        await transaction.manager.update(User, {id: userId, suspendedAt: IsNull()}, suspension);
        await announceToFriends(context, transaction, userId);
        await closeSockets(context, transaction, userId);
    });
    await leaveEveryGroup(context, userId);
}

/** False when the account was not suspended. */
export function liftSuspension(context: Context, userId: string): Promise<boolean> {
    return transact(context.db, async transaction => {
        const suspended = {id: userId, suspendedAt: Not(IsNull())};
        const photoUrl = photoUrlOf(await transaction.manager.findOneBy(Photo, {userId}));
        const {affected} = await transaction.manager.update(User, suspended, {suspendedAt: null, photoUrl});
        if (affected) {
            await revokeSignIns(context, transaction, {userId});
            await announceToFriends(context, transaction, userId);
        }
        return Boolean(affected);
    });
}
