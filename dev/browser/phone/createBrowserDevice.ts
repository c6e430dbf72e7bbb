import {version} from '../../../package.json';
import type {Device} from '../../../src/definitions/Device';
import {http} from '../../../src/utils/http';
import {openSocket} from '../../../src/utils/sockets';
import createNetwork from '../../device/createNetwork';
import createStorage from '../../device/createStorage';
import observe from '../../device/observe';
import type BrowserPhone from './BrowserPhone';
import {createLocation} from './location';
import {createNotifications} from './notifications';
import {photoPicker} from './photoPicker';
import {socialSignIn} from './socialSignIn';
import {openDisk} from './storage';
import {recordHandoff} from './system';

export default function createBrowserDevice(phone: BrowserPhone): Device {
    const {id, system} = phone;
    const isConnected = observe(system, state => !state.airplaneMode);

    return {
        navigator: phone.navigator,
        ...createStorage(openDisk(id, 'files'), openDisk(id, 'keychain'), () => system.getState().diskFull),
        ...createNetwork({http, openSocket}, isConnected),
        isConnected,
        isForeground: observe(system, state => state.appState === 'foreground'),
        colorScheme: observe(system, state => (state.dark ? 'dark' : 'light')),
        location: createLocation(system),
        notifications: createNotifications(system, phone.notificationTaps),
        socialSignIn,
        crashReports: {setUserId() {}, report: error => console.error(error)},
        info: {platform: 'ios', model: 'Browser phone', appVersion: version},
        locale: navigator.language,
        copyToClipboard(text) {
            recordHandoff(system, {kind: 'copied', text});
            // A browser may withhold its clipboard, and the page shows the text either way.
            navigator.clipboard?.writeText(text).catch(() => {});
        },
        photoPicker,
        share: async text => recordHandoff(system, {kind: 'shared', text}),
        links: {
            open: async text => recordHandoff(system, {kind: 'opened', text}),
            openSystemSettings: async () => recordHandoff(system, {kind: 'opened', text: 'app-settings:'}),
            onIncoming: phone.incomingLinks.listen,
        },
        settings: {serverUrl: location.origin},
    };
}
