import {createContext, useContext} from 'react';

export interface Question {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Asks in a dialog, and resolves to the answer. */
export function useConfirm(): Confirm {
    return useContext(ConfirmContext);
}
