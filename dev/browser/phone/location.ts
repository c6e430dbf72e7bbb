import type {Location} from '../../../src/definitions/Device';
import {createPermission} from './permissions';
import type {System} from './system';

export function createLocation(system: System): Location {
    return {
        permission: createPermission(system, 'locationPermission'),
        async getPosition(timeoutMs) {
            const {locationPermission, position} = system.getState();
            if (locationPermission !== 'granted') {
                throw new Error('Location permission not granted');
            }
            if (position) {
                return position;
            }
            await new Promise(resolve => setTimeout(resolve, timeoutMs));
            throw new Error('Location request timed out');
        },
    };
}
