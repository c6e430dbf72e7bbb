import type {RouteReply} from '@noshnod/contract';
import {useEffect} from 'react';
import {useApiQuery, type ApiQuery} from '../useApi';
import {useDevice} from '../useScreenContext';

/** The ways to sign in. No socket refreshes queries before sign-in, so this one follows the phone's connection. */
export function useServerConfig(): ApiQuery<RouteReply<'getConfig'>> {
    const {isConnected} = useDevice();
    const config = useApiQuery('getConfig', {});
    const {refetch} = config;
    useEffect(() => isConnected.subscribe(isBack => isBack && refetch()), [isConnected, refetch]);
    return config;
}
