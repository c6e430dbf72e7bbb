import type {SessionSummary} from '@noshnod/contract';
import {useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {KEPT_FRESH} from '../useApi';
import {useAccountScope} from '../useScreenContext';

/** A group's ended sessions, newest first, as far as they have been paged in. */
export function usePastSessions(groupId: string): UseInfiniteQueryResult<SessionSummary[]> {
    const {api} = useAccountScope();
    return useInfiniteQuery({
        queryKey: ['listPastSessions', {groupId}],
        queryFn: ({pageParam}) => api('listPastSessions', {groupId, before: pageParam ?? undefined}),
        initialPageParam: null as string | null,
        getNextPageParam: ({sessions, hasMore}) => (hasMore ? sessions.at(-1)?.id : null),
        select: ({pages}) => pages.flatMap(page => page.sessions),
        ...KEPT_FRESH,
    });
}
