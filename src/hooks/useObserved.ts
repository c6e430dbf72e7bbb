import {useSyncExternalStore} from 'react';
import type {Observed, Unsubscribe} from '../definitions/Observed';

export function useObserved<Value>({subscribe, getState}: Observed<Value>): Value {
    return useSyncExternalStore(subscribe, getState);
}

export function subscribeToAll(sources: Observed<unknown>[], listener: () => void): Unsubscribe {
    const stops = sources.map(source => source.subscribe(listener));
    return () => stops.forEach(stop => stop());
}
