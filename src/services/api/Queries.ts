import {
    groupRoutes,
    historyRoutes,
    peopleRoutes,
    sessionRoutes,
    type Group,
    type Recap,
    type RouteName,
    type RouteReply,
    type RouteRequest,
    type ServerFrame,
    type SessionEvent,
} from '@noshnod/contract';
import {QueryObserver, type Query} from '@tanstack/react-query';
import type {Unsubscribe} from '../../definitions/Observed';
import type AccountStorage from '../account/AccountStorage';
import {isTemporary} from './ApiError';
import {persistQueries} from './persistQueries';
import {createQueryClient} from './queryClient';
import type {Api} from './request';

const outdatedByEvent: Partial<Record<ServerFrame['type'] | SessionEvent['type'], RouteName[]>> = {
    // These two also come when a server died before it could send the account's own events.
    'session.ended': ['listGroups', 'listPastSessions'],
    unsubscribed: ['listGroups'],
    'swipe.undone': ['listHidden'],
    'session.started': ['listGroups'],
    'session.changed': ['listGroups', 'listPastSessions', 'getRecap', 'listRatings'],
    'group.changed': ['listGroups', 'listPastSessions', 'getRecap'],
    'group.removed': ['listGroups', 'listRatings'],
    'friends.changed': ['listFriends', 'searchUsers'],
    'invitations.changed': ['listInvitations'],
    'account.changed': ['listGroups', 'listBlocks', 'listRatings', 'listHidden', 'getRecap'],
};

const outdatedByChange: [table: object, outdated: RouteName[]][] = [
    [peopleRoutes, ['listFriends', 'listBlocks', 'searchUsers']],
    [groupRoutes, ['listGroups', 'listInvitations']],
    [sessionRoutes, ['listGroups', 'getRecap']],
    [historyRoutes, ['listRatings', 'listHidden', 'getRecap']],
];

export interface RouteQuery<Name extends RouteName> {
    queryKey: [Name, RouteRequest<Name>];
    queryFn(): Promise<RouteReply<Name>>;
}

export function routeQuery<Name extends RouteName>(api: Api, name: Name, input: RouteRequest<Name>): RouteQuery<Name> {
    return {queryKey: [name, input], queryFn: () => api(name, input)};
}

function groupIdOf({queryKey: [name, input], state}: Query): string | undefined {
    return name === 'getRecap'
        ? (state.data as Recap | undefined)?.session.groupId
        : (input as {groupId?: string} | undefined)?.groupId;
}

/** An account's reads other than live sessions. The socket says when they are out of date, so nothing polls. */
export default class Queries {
    readonly client = createQueryClient();
    private subscriptions: Unsubscribe[] = [];

    constructor(
        private readonly api: Api,
        private readonly storage: AccountStorage,
    ) {}

    async restore(): Promise<void> {
        const stopPersisting = await persistQueries(this.client, this.storage);
        const groups = new QueryObserver(this.client, routeQuery(this.api, 'listGroups', {}));
        this.subscriptions = [stopPersisting, groups.subscribe(({data}) => data && this.forgetAllBut(data.groups))];
    }

    close(): void {
        this.subscriptions.forEach(unsubscribe => unsubscribe());
        void this.client.cancelQueries();
    }

    receive(frame: ServerFrame): void {
        if (frame.type === 'ready' || frame.type === 'resync') {
            void this.refresh(() => true);
        }
        // A request can fail while the socket stays up, and then no reconnect repeats it.
        if (frame.type === 'heartbeat') {
            void this.refresh(({state}) => state.status === 'error' && isTemporary(state.error));
        }
        if (frame.type === 'group.removed') {
            this.changeGroups(groups => groups.filter(group => group.id !== frame.groupId));
        }
        for (const event of frame.type === 'update' ? frame.events : [frame]) {
            const isHide = event.type === 'swipe.recorded' && event.swipe.hide;
            this.refreshRoutes(isHide ? ['listHidden'] : outdatedByEvent[event.type]);
        }
    }

    refreshAfter(change: RouteName): void {
        this.refreshRoutes(outdatedByChange.find(([table]) => change in table)?.[1]);
    }

    keepGroup(group: Group): void {
        this.changeGroups(groups =>
            groups.some(({id}) => id === group.id)
                ? groups.map(held => (held.id === group.id ? group : held))
                : [group, ...groups],
        );
    }

    private refreshRoutes(names: RouteName[] | undefined): void {
        if (names) {
            void this.refresh(({queryKey}) => names.includes(queryKey[0] as RouteName));
        }
    }

    private async refresh(predicate: (query: Query) => boolean): Promise<void> {
        // Invalidating alone would settle for a first fetch in flight, which may predate the news.
        await this.client.cancelQueries({predicate});
        await this.client.invalidateQueries({predicate});
    }

    private changeGroups(change: (groups: Group[]) => Group[]): void {
        this.client.setQueryData<RouteReply<'listGroups'>>(
            ['listGroups', {}],
            reply => reply && {groups: change(reply.groups)},
        );
    }

    /** Whoever loses a group loses the phone's copy of its history too. */
    private forgetAllBut(groups: Group[]): void {
        for (const query of this.client.getQueryCache().getAll()) {
            const groupId = groupIdOf(query);
            if (groupId && query.state.data && !groups.some(({id}) => id === groupId)) {
                // This comes first, because canceling a fetch puts back the data from before it.
                void this.refresh(other => other === query);
                // Removing the query would leave its data on a screen that is showing it.
                query.setState({data: undefined, status: 'pending'});
            }
        }
    }
}
