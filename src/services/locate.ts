import type {Area} from '@noshnod/contract';
import round from 'lodash/round';
import type {Device} from '../definitions/Device';
import type {Api} from './api/request';
import {askPermission} from './permissions';

const FIX_TIMEOUT_MS = 10_000;
// A thousandth of a degree is about 100 m.
const DECIMALS_SHARED = 3;

/** The phone's whereabouts, labeled by its town. The exact position never leaves the phone. */
export async function locate(device: Device, api: Api): Promise<Area | 'denied' | 'noFix'> {
    if ((await askPermission(device, 'location')) === 'denied') {
        return 'denied';
    }
    const exact = await device.location.getPosition(FIX_TIMEOUT_MS).catch(() => null);
    if (!exact) {
        return 'noFix';
    }
    const rough = {lat: round(exact.lat, DECIMALS_SHARED), lon: round(exact.lon, DECIMALS_SHARED)};
    return {...rough, ...(await api('labelLocation', rough))};
}
