import {Platform} from 'react-native';
import {
    checkMultiple,
    checkNotifications,
    PERMISSIONS,
    type PermissionStatus,
    requestMultiple,
    requestNotifications,
} from 'react-native-permissions';
import type {Permission, PermissionState} from '../definitions/Device';

// Android offers "Precise" and "Approximate" only when asked for both. Either will do.
const LOCATION =
    Platform.OS === 'ios'
        ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
        : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

const afterRequest = (statuses: PermissionStatus[]): PermissionState =>
    statuses.includes('granted') ? 'granted' : 'denied';

// The library says "denied" for what can still be asked, and "blocked" for what cannot.
const afterCheck = (statuses: PermissionStatus[]): PermissionState =>
    statuses.every(status => status === 'denied') ? 'undetermined' : afterRequest(statuses);

export const locationPermission: Permission = {
    check: async () => afterCheck(Object.values(await checkMultiple(LOCATION))),
    request: async () => afterRequest(Object.values(await requestMultiple(LOCATION))),
};

export const notificationPermission: Permission = {
    check: async () => afterCheck([(await checkNotifications()).status]),
    request: async () => afterRequest([(await requestNotifications(['alert', 'sound'])).status]),
};
