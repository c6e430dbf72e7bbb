import type {Device, PermissionState} from '../definitions/Device';
import {STORAGE_FORMAT} from './account/AccountStorage';

export type PermissionName = 'location' | 'notifications';

// A permission belongs to the installation, so its denial is remembered across accounts.
const denialKey = (name: PermissionName): string => `${STORAGE_FORMAT}/denied/${name}`;

export async function checkPermission(device: Device, name: PermissionName): Promise<PermissionState> {
    const state = await device[name].permission.check();
    return state === 'undetermined' && (await device.storage.getItem(denialKey(name))) ? 'denied' : state;
}

/** Prompts unless the user has ever said no. After that, only the system's settings can grant it. */
export async function askPermission(device: Device, name: PermissionName): Promise<'granted' | 'denied'> {
    const state = await checkPermission(device, name);
    if (state !== 'undetermined') {
        return state;
    }
    if ((await device[name].permission.request()) === 'granted') {
        return 'granted';
    }
    await device.storage.setItem(denialKey(name), 'true').catch(error => device.crashReports.report(error));
    return 'denied';
}
