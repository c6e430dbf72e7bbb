import {useMemo} from 'react';
import type {Navigator} from '../definitions/Navigator';
import type {Destination, ScreenName, ScreenParams} from '../definitions/Screens';
import {useScreenContext} from './useScreenContext';

type Open = <Name extends ScreenName>(name: Name, params: ScreenParams[Name]) => void;

interface Navigation extends Pick<Navigator, 'openInTab'> {
    push: Open;
    showModal: Open;
    close(): void;
}

/** The navigator, as seen from the current screen. */
export function useNavigation(): Navigation {
    const {app, screenId} = useScreenContext();
    const {navigator} = app.device;
    return useMemo(
        () => ({
            push: (name, params) => navigator.push(screenId, {name, params} as Destination),
            showModal: (name, params) => navigator.showModal({name, params} as Destination),
            close: () => navigator.close(screenId),
            openInTab: (tab, path) => navigator.openInTab(tab, path),
        }),
        [navigator, screenId],
    );
}
