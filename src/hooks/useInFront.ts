import {useMemo} from 'react';
import type {Observed} from '../definitions/Observed';
import {subscribeToAll, useObserved} from './useObserved';
import {useScreenContext} from './useScreenContext';

/**
 * Whether the user is looking at the current screen. Unlike `useIsInFront` it causes no render, which would come just
 * as the next screen opens.
 */
export function useInFront(): Observed<boolean> {
    const {app, screenId} = useScreenContext();
    return useMemo(() => {
        const {isForeground, navigator} = app.device;
        const getState = (): boolean => isForeground.getState() && navigator.visible.getState()?.screenId === screenId;
        return {
            getState,
            subscribe: listener => subscribeToAll([isForeground, navigator.visible], () => listener(getState())),
        };
    }, [app, screenId]);
}

export function useIsInFront(): boolean {
    return useObserved(useInFront());
}
