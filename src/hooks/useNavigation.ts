import {useEffect, useEffectEvent, useMemo, useSyncExternalStore} from 'react';
import type {Navigator, TopBar} from '../definitions/Navigator';
import type {Destination, ScreenName, ScreenParams} from '../definitions/Screens';
import {useObserved} from './useObserved';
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

/** Whether the user is looking at the current screen. */
export function useIsInFront(): boolean {
    const {app, screenId} = useScreenContext();
    const {visible} = app.device.navigator;
    const isVisible = useSyncExternalStore(visible.subscribe, () => visible.getState()?.screenId === screenId);
    return useObserved(app.device.isForeground) && isVisible;
}

export function useTitle(title: string | undefined): void {
    const {app, screenId} = useScreenContext();
    useEffect(() => {
        if (title) {
            app.device.navigator.setTopBar(screenId, {title});
        }
    }, [app, screenId, title]);
}

export function useTopBarButton(button: TopBar['button'], onPress: () => void): void {
    const {app, screenId} = useScreenContext();
    const {label, icon} = button ?? {};
    const press = useEffectEvent(onPress);
    useEffect(() => {
        const {navigator} = app.device;
        navigator.setTopBar(screenId, {button: label ? {label, icon} : null});
        return navigator.onTopBarButton(screenId, () => press());
    }, [app, screenId, label, icon]);
}
