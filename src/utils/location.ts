import Geolocation from 'react-native-geolocation-service';
import type {Location} from '../definitions/Device';
import {locationPermission} from './permissions';

const FRESH_ENOUGH_MS = 60_000;

export const location: Location = {
    permission: locationPermission,
    getPosition: timeout =>
        new Promise((resolve, reject) =>
            Geolocation.getCurrentPosition(
                ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
                ({message}) => reject(new Error(message)),
                // The app rounds a position to 100 m, so a finer fix would only be slower.
                {timeout, maximumAge: FRESH_ENOUGH_MS, accuracy: {android: 'balanced', ios: 'hundredMeters'}},
            ),
        ),
};
