import {WebSocket} from 'ws';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Device, Notifications, OpenSocket, Permission} from '../../src/definitions/Device';
import {http} from '../../src/utils/http';
import BrowserNavigator from '../browser/navigator/BrowserNavigator';
import createNetwork from './createNetwork';
import createStorage from './createStorage';
import observe from './observe';

/** What outlives a run of the app. Change an entry to damage it. */
export interface Memory {
    files: Map<string, string>;
    keychain: Map<string, string>;
}

export interface MemoryDevice extends Device {
    memory: Memory;
    switches: StoreApi<{airplaneMode: boolean; inBackground: boolean; diskFull: boolean}>;
    shownNotifications: Parameters<Notifications['show']>[0][];
    reportedErrors: Error[];
    /** As if the app were killed: this device loses its network, and the new one has what was stored until now. */
    restart(): MemoryDevice;
}

const granted: Permission = {check: async () => 'granted', request: async () => 'granted'};

const openSocket: OpenSocket = (url, listener) => {
    const socket = new WebSocket(url)
        .on('open', () => listener.onOpen())
        .on('message', data => listener.onMessage(String(data)))
        // A close event follows every error.
        .on('error', () => {})
        .on('close', code => listener.onClose(code));
    return {send: text => socket.send(text), close: () => socket.terminate()};
};

/** A phone with no screen, for running the app's services in Node over real HTTP and real sockets. */
export default function createMemoryDevice(
    serverUrl: string,
    memory: Memory = {files: new Map(), keychain: new Map()},
): MemoryDevice {
    const switches = createStore(() => ({airplaneMode: false, inBackground: false, diskFull: false}));
    const isConnected = observe(switches, state => !state.airplaneMode);
    const shownNotifications: MemoryDevice['shownNotifications'] = [];
    const reportedErrors: Error[] = [];

    return {
        memory,
        switches,
        shownNotifications,
        reportedErrors,
        restart() {
            switches.setState({airplaneMode: true});
            return createMemoryDevice(serverUrl, {files: new Map(memory.files), keychain: new Map(memory.keychain)});
        },

        navigator: new BrowserNavigator(),
        ...createStorage(memory.files, memory.keychain, () => switches.getState().diskFull),
        ...createNetwork({http, openSocket}, isConnected),
        isConnected,
        isForeground: observe(switches, state => !state.inBackground),
        colorScheme: createStore(() => 'light' as const),
        location: {permission: granted, getPosition: () => Promise.reject(new Error('No location provider'))},
        notifications: {
            permission: granted,
            async show(notification) {
                shownNotifications.push(notification);
            },
            async clearAll() {
                shownNotifications.length = 0;
            },
            onTap: () => () => {},
        },
        socialSignIn: {authorize: async () => null},
        crashReports: {setUserId() {}, report: error => reportedErrors.push(error)},
        info: {platform: 'android', model: 'Memory device', appVersion: '0.0.0'},
        locale: 'en-US',
        copyToClipboard() {},
        photoPicker: {pick: async () => null},
        async share() {},
        links: {async open() {}, async openSystemSettings() {}, onIncoming: () => () => {}},
        settings: {serverUrl},
    };
}
