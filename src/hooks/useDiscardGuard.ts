import {useEffect} from 'react';
import {useConfirm, type Question} from './useConfirm';
import {useScreenContext} from './useScreenContext';

const DISCARD: Question = {
    title: 'Discard changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
};

/** Makes a modal's Cancel ask first while it holds something that the user typed. */
export function useDiscardGuard(hasChanges: boolean): void {
    const {app, screenId} = useScreenContext();
    const confirm = useConfirm();
    useEffect(() => {
        const {navigator} = app.device;
        const ask = async (): Promise<void> => {
            if (await confirm(DISCARD)) {
                navigator.close(screenId);
            }
        };
        return hasChanges ? navigator.interceptCancel(screenId, ask) : undefined;
    }, [app, screenId, confirm, hasChanges]);
}
