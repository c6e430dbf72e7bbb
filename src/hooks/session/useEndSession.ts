import {useApiAction} from '../useApi';
import {useConfirm, type Question} from '../useConfirm';

const QUESTION: Question = {
    title: 'End this session?',
    message: 'Swiping and chat will stop for everyone. Its matches stay in History.',
    confirmLabel: 'End it',
    isDestructive: true,
};

/** Asks the host first. */
export function useEndSession(): (sessionId: string) => Promise<void> {
    const confirm = useConfirm();
    const end = useApiAction('endSession', "Couldn't end the session");
    return async sessionId => {
        if (await confirm(QUESTION)) {
            end.mutate({sessionId});
        }
    };
}
