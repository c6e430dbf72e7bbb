import {routes, type RouteName} from '@noshnod/contract';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {QueryClient, QueryKey} from '@tanstack/react-query';
import {persistQueryClient, type PersistedClient} from '@tanstack/react-query-persist-client';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {z} from 'zod';
import type {Unsubscribe} from '../../definitions/Observed';
import type AccountStorage from '../account/AccountStorage';
import {parseJson} from '../parseJson';

// Recaps are large, and Android cannot read a stored value of more than 2 MB.
const STORED_RECAPS = 10;
const SAVE_INTERVAL_MS = 100;

/** The reads that screens show offline, each with the shape that its stored copy must have. */
const storedShapes: Partial<Record<RouteName, z.ZodType>> = {
    listGroups: routes.listGroups.reply,
    listInvitations: routes.listInvitations.reply,
    listFriends: routes.listFriends.reply,
    listBlocks: routes.listBlocks.reply,
    listRatings: routes.listRatings.reply,
    listHidden: routes.listHidden.reply,
    getRecap: routes.getRecap.reply,
    listPastSessions: z.object({pages: z.array(routes.listPastSessions.reply)}),
};

const shapeOf = ([name]: QueryKey): z.ZodType | undefined => storedShapes[name as RouteName];

const storedQueriesSchema = z.array(
    z.looseObject({queryKey: z.array(z.unknown()), queryHash: z.string(), state: z.looseObject({data: z.unknown()})}),
);

function serialize({clientState}: PersistedClient): string {
    const [recaps, others] = partition(clientState.queries, ({queryKey}) => queryKey[0] === 'getRecap');
    const kept = [...others, ...sortBy(recaps, ({state}) => state.dataUpdatedAt).slice(-STORED_RECAPS)];
    // The data outlasts a failed refetch, but the failure should not outlast a restart.
    return JSON.stringify(kept.map(query => ({...query, state: {...query.state, status: 'success', error: null}})));
}

function deserialize(text: string): PersistedClient {
    const stored = storedQueriesSchema.safeParse(parseJson(text)).data ?? [];
    const queries: unknown[] = stored.filter(({queryKey, state}) => shapeOf(queryKey)?.safeParse(state.data).success);
    return {timestamp: Date.now(), buster: '', clientState: {mutations: [], queries}} as PersistedClient;
}

/** Fills the client from storage, and keeps storing it. */
export async function persistQueries(queryClient: QueryClient, storage: AccountStorage): Promise<Unsubscribe> {
    for (const name of Object.keys(storedShapes)) {
        queryClient.setQueryDefaults([name], {gcTime: Infinity});
    }
    const [stop, restored] = persistQueryClient({
        queryClient,
        persister: createAsyncStoragePersister({
            storage,
            key: 'queries',
            throttleTime: SAVE_INTERVAL_MS,
            serialize,
            deserialize,
        }),
        maxAge: Infinity,
        dehydrateOptions: {
            shouldDehydrateQuery: ({queryKey, state}) => state.data !== undefined && !!shapeOf(queryKey),
        },
    });
    await restored;
    return stop;
}
