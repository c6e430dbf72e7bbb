import type {RouteName, RouteReply, RouteRequest} from '@noshnod/contract';
import {
    useMutation,
    useQuery,
    type UseMutationOptions,
    type UseMutationResult,
    type UseQueryOptions,
    type UseQueryResult,
} from '@tanstack/react-query';
import {explain, type default as ApiError} from '../services/api/ApiError';
import {routeQuery} from '../services/api/Queries';
import {useScreenContext} from './useScreenContext';

type QueryOptions<Name extends RouteName, Data> = Omit<
    UseQueryOptions<RouteReply<Name>, ApiError, Data>,
    'queryKey' | 'queryFn'
>;
type MutationOptions<Name extends RouteName> = Omit<
    UseMutationOptions<RouteReply<Name>, ApiError, RouteRequest<Name>>,
    'mutationFn'
>;

export type ApiQuery<Data> = UseQueryResult<Data, ApiError>;
export type ApiMutation<Name extends RouteName> = UseMutationResult<RouteReply<Name>, ApiError, RouteRequest<Name>>;

/** For reads whose every change the socket tells of, so that opening a screen need not fetch them again. */
export const KEPT_FRESH = {staleTime: Infinity};

export function useApiQuery<Name extends RouteName, Data = RouteReply<Name>>(
    name: Name,
    input: RouteRequest<Name>,
    options?: QueryOptions<Name, Data>,
): ApiQuery<Data> {
    const {app, scope} = useScreenContext();
    return useQuery({...routeQuery(scope?.api ?? app.guest.api, name, input), ...options});
}

/** For a form, which shows `error` itself. Whatever the change outdates is refreshed. */
export function useApiMutation<Name extends RouteName>(name: Name, options?: MutationOptions<Name>): ApiMutation<Name> {
    const {app, scope} = useScreenContext();
    const change = scope?.change ?? app.guest.api;
    return useMutation({mutationFn: input => change(name, input), ...options});
}

/** For a button or a menu item: a failure is shown in a toast with the given title. */
export function useApiAction<Name extends RouteName>(
    name: Name,
    failureTitle: string,
    options?: Omit<MutationOptions<Name>, 'onError'>,
): ApiMutation<Name> {
    const {toasts} = useScreenContext().app;
    return useApiMutation(name, {
        ...options,
        onError: error => toasts.show({tone: 'error', title: failureTitle, body: explain(error)}),
    });
}
