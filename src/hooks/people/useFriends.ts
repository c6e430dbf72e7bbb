import type {RouteReply} from '@noshnod/contract';
import {KEPT_FRESH, useApiQuery, type ApiQuery} from '../useApi';

export function useFriends(): ApiQuery<RouteReply<'listFriends'>> {
    return useApiQuery('listFriends', {}, KEPT_FRESH);
}
