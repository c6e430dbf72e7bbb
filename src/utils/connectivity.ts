import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand/vanilla';
import type {Observed} from '../definitions/Observed';

export function watchConnectivity(serverUrl: string): Observed<boolean> {
    // Left alone, NetInfo would poll a Google address.
    NetInfo.configure({
        reachabilityUrl: `${serverUrl}/health`,
        reachabilityTest: async response => response.status === 200,
    });
    const isConnected = createStore(() => true);
    // Both fields are null until they are known.
    NetInfo.addEventListener(state =>
        isConnected.setState(state.isConnected !== false && state.isInternetReachable !== false),
    );
    return isConnected;
}
