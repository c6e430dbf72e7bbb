import {useEffect} from 'react';
import {useDevice} from '../useScreenContext';
import {useFriends} from './useFriends';

/** Counts waiting requests on the Friends tab. Home calls it, since a tab may not be drawn until it is opened. */
export function useFriendsBadge(): void {
    const {navigator} = useDevice();
    const count = useFriends().data?.incoming.length ?? 0;
    useEffect(() => navigator.setTabBadge('Friends', count), [navigator, count]);
}
