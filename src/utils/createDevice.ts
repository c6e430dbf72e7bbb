import type {CrashReports, Device} from '../definitions/Device';
import {watchForeground} from './appState';
import {copyToClipboard} from './clipboard';
import {watchColorScheme} from './colorScheme';
import {watchConnectivity} from './connectivity';
import {deviceInfo} from './deviceInfo';
import {http} from './http';
import {createLinks} from './links';
import {location} from './location';
import NativeNavigator from './navigation/NativeNavigator';
import {createNotifications} from './notifications';
import {photoPicker} from './photoPicker';
import {secureStorage} from './secureStorage';
import {settings} from './settings';
import {share} from './share';
import {socialSignIn} from './socialSignIn';
import {openSocket} from './sockets';
import {storage} from './storage';

export function createDevice(crashReports: CrashReports): Device {
    const navigator = new NativeNavigator();
    const isForeground = watchForeground();
    return {
        navigator,
        storage,
        secureStorage,
        http,
        openSocket,
        isConnected: watchConnectivity(settings.serverUrl),
        isForeground,
        colorScheme: watchColorScheme(),
        location,
        notifications: createNotifications(isForeground),
        socialSignIn,
        crashReports,
        info: deviceInfo,
        locale: new Intl.DateTimeFormat().resolvedOptions().locale,
        copyToClipboard,
        photoPicker,
        share,
        links: createLinks(navigator),
        settings,
    };
}
