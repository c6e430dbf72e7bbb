import type {StoreApi} from 'zustand/vanilla';
import type {Observed} from '../../src/definitions/Observed';

/** One value of a store, heard only when it changes. */
export default function observe<State, Value>(
    store: StoreApi<State>,
    select: (state: State) => Value,
): Observed<Value> {
    return {
        getState: () => select(store.getState()),
        subscribe: listener =>
            store.subscribe((state, previous) => {
                if (select(state) !== select(previous)) {
                    listener(select(state));
                }
            }),
    };
}
