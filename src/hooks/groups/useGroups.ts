import type {Group} from '@noshnod/contract';
import {KEPT_FRESH, useApiQuery, type ApiQuery} from '../useApi';

export function useGroups(): ApiQuery<Group[]> {
    return useApiQuery('listGroups', {}, {...KEPT_FRESH, select: ({groups}) => groups});
}

/** Its data is null once the user is no longer in the group. */
export function useGroup(groupId: string): ApiQuery<Group | null> {
    return useApiQuery(
        'listGroups',
        {},
        {...KEPT_FRESH, select: ({groups}) => groups.find(({id}) => id === groupId) ?? null},
    );
}
