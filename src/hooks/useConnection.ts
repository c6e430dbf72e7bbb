import {useStore} from 'zustand';
import {useObservedInFront} from './useObservedInFront';
import {useAccountScope} from './useScreenContext';

export function useIsOffline(): boolean {
    return useStore(useAccountScope().socket.status, status => status === 'offline');
}

/** How many swipes, undos and messages the server has yet to answer. */
export function useWaitingCount(): number {
    return useObservedInFront(
        useAccountScope().outbox.entries,
        entries => entries.filter(entry => !entry.answer).length,
    );
}
