import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
    return new QueryClient({
        // Offline, a request should fail at once and say so. Each reconnect of the socket tries the queries again.
        defaultOptions: {queries: {networkMode: 'always', retry: false}, mutations: {networkMode: 'always', gcTime: 0}},
    });
}
