import {useMutation} from '@tanstack/react-query';
import {useAccountScope} from '../useScreenContext';

/** Pages a session's earlier messages in, one page at a time. */
export function useOlderMessages(sessionId: string): {load(): void; isLoading: boolean; error: unknown} {
    const {sessions} = useAccountScope();
    const {mutate, isPending, error} = useMutation({mutationFn: () => sessions.get(sessionId).loadOlderMessages()});
    const load = (): void => {
        if (!isPending) {
            mutate();
        }
    };
    return {load, isLoading: isPending, error};
}
