import {errorStatuses, limits, routes, takesBody, type Route, type RouteName} from '@noshnod/contract';
import express, {type ErrorRequestHandler, type Express} from 'express';
import {authenticate} from '../services/accounts/authenticate';
import type {Context} from '../services/Context';
import {parseInput} from '../utils/parseInput';
import Refusal from '../utils/Refusal';
import {accountHandlers} from './accounts';
import {groupHandlers} from './groups';
import {historyHandlers} from './history';
import {peopleHandlers} from './people';
import {placeHandlers} from './places';
import {sessionHandlers} from './sessions';

type AnyHandler = (context: Context, input: unknown, caller: unknown) => Promise<unknown>;

const handlers = {
    ...accountHandlers,
    ...peopleHandlers,
    ...groupHandlers,
    ...placeHandlers,
    ...sessionHandlers,
    ...historyHandlers,
};

export default function createHttpApp(context: Context): Express {
    const app = express().use(express.json({limit: limits.bodyBytes}));
    for (const [name, handle] of Object.entries(handlers) as [RouteName, AnyHandler][]) {
        const route: Route = routes[name];
        app[route.method.toLowerCase() as Lowercase<Route['method']>](route.path, async (request, response) => {
            const token = request.get('authorization')?.replace(/^Bearer /i, '') ?? '';
            const caller = route.isPublic ? {} : await authenticate(context, token);
            const input = parseInput(route.input, {
                ...(takesBody(route) ? request.body : request.query),
                ...request.params,
            });
            response.json((await handle(context, input, {...caller, address: request.ip})) ?? {});
        });
    }
    const replyWithError: ErrorRequestHandler = (error, _request, response, _next) => {
        const refusal = error instanceof Refusal ? error : new Refusal('internal', 'Something went wrong. Try again.');
        if (refusal !== error) {
            context.log.error({err: error}, 'request failed');
        }
        response.status(errorStatuses[refusal.code]).json({error: refusal.problem});
    };
    return app.use(replyWithError);
}
