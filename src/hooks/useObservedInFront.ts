import {useCallback, useSyncExternalStore} from 'react';
import type {Observed} from '../definitions/Observed';
import {useInFront} from './useInFront';
import {subscribeToAll} from './useObserved';

/** For what changes at every swipe. Covered screens stay mounted, and this spares them a render until they return. */
export function useObservedInFront<Value, Part>(observed: Observed<Value>, select: (value: Value) => Part): Part {
    const inFront = useInFront();
    const subscribe = useCallback(
        (onChange: () => void) => subscribeToAll([observed, inFront], () => inFront.getState() && onChange()),
        [observed, inFront],
    );
    return useSyncExternalStore(subscribe, () => select(observed.getState()));
}
