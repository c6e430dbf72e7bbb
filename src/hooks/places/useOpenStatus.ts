import type {Schedule} from '@noshnod/contract';
import {useMemo} from 'react';
import {openStatus, plannedStatus, type OpenStatus} from '../../entities/places/openStatus';
import {useNow} from '../useNow';

/** Whether a place is open now or, while that is still ahead, at `plannedAt`. It stays current offline. */
export function useOpenStatus(schedule: Schedule | null, plannedAt?: string | null): OpenStatus | null {
    const now = useNow();
    return useMemo(() => {
        const planned = plannedAt ? Date.parse(plannedAt) : now;
        return planned > now ? plannedStatus(schedule, planned) : openStatus(schedule, now);
    }, [schedule, plannedAt, now]);
}
