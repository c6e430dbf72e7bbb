import {useEffect, useEffectEvent} from 'react';
import type {TopBar} from '../definitions/Navigator';
import {useScreenContext} from './useScreenContext';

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
