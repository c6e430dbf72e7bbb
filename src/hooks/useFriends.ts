import type {RouteReply} from '@noshnod/contract';
import {useEffect} from 'react';
import {KEPT_FRESH, useApiQuery, type ApiQuery} from './useApi';
import {useDevice} from './useScreenContext';

export function useFriends(): ApiQuery<RouteReply<'listFriends'>> {
    return useApiQuery('listFriends', {}, KEPT_FRESH);
}

/** Counts waiting requests on the Friends tab. Home calls it, since a tab may not be drawn until it is opened. */
export function useFriendsBadge(): void {
    const {navigator} = useDevice();
    const count = useFriends().data?.incoming.length ?? 0;
    useEffect(() => navigator.setTabBadge('Friends', count), [navigator, count]);
}
