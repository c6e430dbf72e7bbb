import type {NotificationData} from '@noshnod/contract';
import {persist} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PermissionState} from '../../../src/definitions/Device';
import {keyPrefix} from './storage';

export interface ShownNotification {
    id: string;
    title: string;
    body: string;
    data: NotificationData;
}

/** Something that the app handed to the system. */
export interface Handoff {
    kind: 'shared' | 'copied' | 'opened';
    text: string;
}

/** What a phone's operating system knows. It outlives a restart of the app. */
export interface SystemState {
    appState: 'foreground' | 'background' | 'closed';
    airplaneMode: boolean;
    dark: boolean;
    largeText: boolean;
    diskFull: boolean;
    locationPermission: PermissionState;
    /** Null when there is no fix. */
    position: {lat: number; lon: number} | null;
    notificationPermission: PermissionState;
    notifications: ShownNotification[];
    handoffs: Handoff[];
}

export type System = StoreApi<SystemState>;

/** Allston, Boston, which the sample data covers. */
const position = {lat: 42.353912, lon: -71.133711};

export const locationPresets = {
    undetermined: {locationPermission: 'undetermined', position},
    granted: {locationPermission: 'granted', position},
    denied: {locationPermission: 'denied', position},
    noFix: {locationPermission: 'granted', position: null},
} satisfies Record<string, Partial<SystemState>>;
export type LocationPreset = keyof typeof locationPresets;

const KEPT_HANDOFFS = 20;

export function createSystem(phoneId: string): System {
    return createStore<SystemState>()(
        persist(
            (): SystemState => ({
                appState: 'foreground',
                airplaneMode: false,
                dark: false,
                largeText: false,
                diskFull: false,
                ...locationPresets.undetermined,
                notificationPermission: 'undetermined',
                notifications: [],
                handoffs: [],
            }),
            {name: `${keyPrefix(phoneId)}system`},
        ),
    );
}

export function recordHandoff(system: System, handoff: Handoff): void {
    system.setState(({handoffs}) => ({handoffs: [...handoffs, handoff].slice(-KEPT_HANDOFFS)}));
}
