import {useMemo} from 'react';
import {useApp} from './useScreenContext';

interface HandOff {
    openLink(url: string): void;
    openSystemSettings(): void;
    share(message: string): void;
}

/** Passes something to another app, and says so when the phone cannot. */
export function useHandOff(): HandOff {
    const {device, toasts} = useApp();
    return useMemo(() => {
        const fail = (title: string, body: string) => () => toasts.show({tone: 'error', title, body});
        return {
            openLink: url =>
                device.links.open(url).catch(fail("Couldn't open that", 'Check that this phone has an app for it.')),
            openSystemSettings: () =>
                device.links
                    .openSystemSettings()
                    .catch(fail("Couldn't open settings", "Find Noshnod in your phone's Settings app.")),
            share: message => device.share(message).catch(fail("Couldn't share", 'Try again.')),
        };
    }, [device, toasts]);
}
