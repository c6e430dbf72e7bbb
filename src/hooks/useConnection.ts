import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useIsInFront} from './useNavigation';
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

/** The server's time in epoch milliseconds, renewed while the screen is in front. A phone's own clock may be wrong. */
export function useNow(intervalMs = 30_000): number {
    const {clockOffsetMs} = useAccountScope().socket;
    const isInFront = useIsInFront();
    const [now, setNow] = useState(() => Date.now() + clockOffsetMs.getState());
    useEffect(() => {
        if (!isInFront) {
            return undefined;
        }
        const tick = (): void => {
            const current = Date.now() + clockOffsetMs.getState();
            // Under a second is not worth a render.
            setNow(shown => (Math.abs(current - shown) < 1000 ? shown : current));
        };
        tick();
        const timer = setInterval(tick, intervalMs);
        const unsubscribe = clockOffsetMs.subscribe(tick);
        return () => {
            clearInterval(timer);
            unsubscribe();
        };
    }, [clockOffsetMs, intervalMs, isInFront]);
    return now;
}
