export type Unsubscribe = () => void;

/** A value that changes. A zustand store is one. */
export interface Observed<Value> {
    getState: () => Value;
    subscribe: (listener: (value: Value) => void) => Unsubscribe;
}
