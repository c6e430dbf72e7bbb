import {Linking, Platform} from 'react-native';
import type {Links} from '../definitions/Device';
import type {Navigator} from '../definitions/Navigator';

async function open(url: string): Promise<void> {
    try {
        await Linking.openURL(url);
    } catch (error) {
        // iOS asks before it dials, and reports Cancel as a failure.
        const isCanceledCall = Platform.OS === 'ios' && url.startsWith('tel:') && (await Linking.canOpenURL(url));
        if (!isCanceledCall) {
            throw error;
        }
    }
}

export function createLinks(navigator: Pick<Navigator, 'onLaunch'>): Links {
    const listeners = new Set<(url: string) => void>();
    const unheard: string[] = [];
    const receive = (url: string): void => {
        if (listeners.size === 0) {
            unheard.push(url);
        }
        listeners.forEach(listener => listener(url));
    };

    // On iOS, react-native-navigation turns the launching link into this event too.
    Linking.addEventListener('url', ({url}) => receive(url));
    if (Platform.OS === 'android') {
        // Each new activity can bring a link of its own, even when JavaScript has kept running.
        navigator.onLaunch(async () => {
            const url = await Linking.getInitialURL();
            if (url) {
                receive(url);
            }
        });
    }

    return {
        open,
        openSystemSettings: () => Linking.openSettings(),
        onIncoming(listener) {
            listeners.add(listener);
            unheard.splice(0).forEach(url => listener(url));
            return () => listeners.delete(listener);
        },
    };
}
