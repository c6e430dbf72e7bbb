import {useSyncExternalStore} from 'react';
import type {Observed, Unsubscribe} from '../definitions/Observed';
import {useIsInFront} from './useNavigation';

const ignoreChanges = (): Unsubscribe => () => {};

/** For what changes at every swipe. Covered screens stay mounted, and this spares them a render until they return. */
export function useObservedInFront<Value, Part>(
    {subscribe, getState}: Observed<Value>,
    select: (value: Value) => Part,
): Part {
    return useSyncExternalStore(useIsInFront() ? subscribe : ignoreChanges, () => select(getState()));
}
