import type {RouteInput} from '@noshnod/contract';
import Device from '../../entities/Device';
import SignIn from '../../entities/SignIn';
import type {Context} from '../Context';
import type {Caller} from './authenticate';
import {lockActingUser, signedOut} from './standing';

/** A sign-in has one device, and a device belongs to whoever signed in on it last. */
export function registerDevice(
    {db}: Context,
    {userId, signInId}: Caller,
    device: RouteInput<'registerDevice'>,
): Promise<void> {
    return db.transaction(async manager => {
        await lockActingUser(manager, userId);
        if (!(await manager.findOne(SignIn, {where: {id: signInId}, lock: {mode: 'for_key_share'}}))) {
            throw signedOut();
        }
        await manager.delete(Device, {signInId});
        await manager.upsert(Device, {...device, userId, signInId}, ['token']);
    });
}
