import {useEffect, useState} from 'react';
import {useInFront} from './useInFront';
import {subscribeToAll} from './useObserved';
import {useAccountScope} from './useScreenContext';

/** The server's time in epoch milliseconds, renewed while the screen is in front. A phone's own clock may be wrong. */
export function useNow(intervalMs = 30_000): number {
    const {clockOffsetMs} = useAccountScope().socket;
    const inFront = useInFront();
    const [now, setNow] = useState(() => Date.now() + clockOffsetMs.getState());
    useEffect(() => {
        const tick = (): void => {
            if (!inFront.getState()) {
                return;
            }
            const current = Date.now() + clockOffsetMs.getState();
            // Under a second is not worth a render.
            setNow(shown => (Math.abs(current - shown) < 1000 ? shown : current));
        };
        tick();
        const timer = setInterval(tick, intervalMs);
        const unsubscribe = subscribeToAll([clockOffsetMs, inFront], tick);
        return () => {
            clearInterval(timer);
            unsubscribe();
        };
    }, [clockOffsetMs, intervalMs, inFront]);
    return now;
}
