import {useSyncExternalStore} from 'react';
import type {Observed} from '../definitions/Observed';

export function useObserved<Value>({subscribe, getState}: Observed<Value>): Value {
    return useSyncExternalStore(subscribe, getState);
}
