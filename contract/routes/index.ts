import type {z} from 'zod';
import {accountRoutes} from './accounts';
import {groupRoutes} from './groups';
import {historyRoutes} from './history';
import {peopleRoutes} from './people';
import {placeRoutes} from './places';
import {sessionRoutes} from './sessions';

export {buildRequest, takesBody, type Route} from './route';
export {accountRoutes, groupRoutes, historyRoutes, peopleRoutes, placeRoutes, sessionRoutes};

/** Every JSON route. The server mounts this table, and the app's client calls it by name. */
export const routes = {
    ...accountRoutes,
    ...peopleRoutes,
    ...groupRoutes,
    ...placeRoutes,
    ...sessionRoutes,
    ...historyRoutes,
};

export type RouteName = keyof typeof routes;
/** What a caller sends. */
export type RouteRequest<Name extends RouteName> = z.input<(typeof routes)[Name]['input']>;
/** The same, once parsed. */
export type RouteInput<Name extends RouteName> = z.output<(typeof routes)[Name]['input']>;
export type RouteReply<Name extends RouteName> = z.output<(typeof routes)[Name]['reply']>;
