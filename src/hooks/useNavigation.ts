import {useEffect, useEffectEvent, useMemo} from 'react';
import type {Navigator, TopBar} from '../definitions/Navigator';
import type {Destination, ScreenName, ScreenParams} from '../definitions/Screens';
import {useInFront} from './useInFront';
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
    return useObserved(useInFront());
}

function useTopBarText(part: 'title' | 'cancelLabel', text: string | undefined): void {
    const {app, screenId} = useScreenContext();
    useEffect(() => {
        if (text) {
            app.device.navigator.setTopBar(screenId, {[part]: text});
        }
    }, [app, screenId, part, text]);
}

export const useTitle = (title: string | undefined): void => useTopBarText('title', title);

/** For a modal whose work is done, where "Cancel" would seem to undo it. */
export const useCancelLabel = (label: string | undefined): void => useTopBarText('cancelLabel', label);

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
