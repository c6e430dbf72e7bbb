import {limits, routes, takesBody, type Route, type RouteName} from '@noshnod/contract';
import {Router, type Request, type RequestHandler} from 'express';
import {authenticate} from '../../services/accounts/authenticate';
import type {Context} from '../../services/Context';
import type {Rate} from '../../services/limits/createLimiters';
import {throttle} from '../../services/limits/throttle';
import {networkOf} from '../../utils/networkOf';
import {parseInput} from '../../utils/parseInput';
import Refusal from '../../utils/Refusal';
import {accountHandlers} from '../accounts';
import {groupHandlers} from '../groups';
import type {Handlers} from '../Handlers';
import {historyHandlers} from '../history';
import {peopleHandlers} from '../people';
import {placeHandlers} from '../places';
import {sessionHandlers} from '../sessions';
import {readJsonBody} from './readJsonBody';

type AnyHandler = (context: Context, input: unknown, caller: unknown) => Promise<unknown>;

const handlers: Handlers<typeof routes> = {
    ...accountHandlers,
    ...peopleHandlers,
    ...groupHandlers,
    ...placeHandlers,
    ...sessionHandlers,
    ...historyHandlers,
};

/** Rates beside the general one. They count by account, or by address on a public route. */
const RATES: Partial<Record<RouteName, Rate[]>> = {
    register: ['signIns', 'signUps'],
    login: ['signIns'],
    socialLogin: ['signIns'],
    resetPassword: ['signIns'],
    changePassword: ['signIns'],
    setPhoto: ['photos'],
    searchUsers: ['peopleSearches'],
    requestFriend: ['invitations'],
    inviteFriends: ['invitations'],
    report: ['reports'],
};

// Base64 spends four characters on three bytes.
const PHOTO_BODY_BYTES = Math.ceil((limits.photoBytes * 4) / 3) + limits.bodyBytes;

/** Runs before the body is read, so that only a caller who is let in can make the server hold one. */
function admit(context: Context, route: Route, rates: Rate[] = []): RequestHandler {
    return async (request, response, next) => {
        const address = networkOf(request.ip);
        const token = /^Bearer +(.*)/i.exec(request.get('authorization') ?? '')?.[1] ?? '';
        const account = route.isPublic ? null : await authenticate(context, token);
        for (const rate of account ? ['requests' as const, ...rates] : rates) {
            await throttle(context, rate, account?.userId ?? address);
        }
        response.locals.caller = {...account, address};
        next();
    };
}

function readInput(route: Route, request: Request): unknown {
    const fields = takesBody(route) ? request.body : request.query;
    if (Array.isArray(fields)) {
        throw new Refusal('invalid_input', 'Send the body as a JSON object.');
    }
    return parseInput(route.input, {...fields, ...request.params});
}

/** Mounts every route of the contract. */
export function createApiRouter(context: Context): Router {
    const router = Router();
    for (const [name, handle] of Object.entries(handlers) as [RouteName, AnyHandler][]) {
        const route: Route = routes[name];
        const reply: RequestHandler = async (request, response) => {
            response.json((await handle(context, readInput(route, request), response.locals.caller)) ?? {});
        };
        router[route.method.toLowerCase() as Lowercase<Route['method']>](
            route.path,
            admit(context, route, RATES[name]),
            readJsonBody(name === 'setPhoto' ? PHOTO_BODY_BYTES : limits.bodyBytes),
            reply,
        );
    }
    return router;
}
