import {errorStatuses} from '@noshnod/contract';
import type {Request, RequestHandler, Response} from 'express';
import type {Level, Logger} from 'pino';
import {pinoHttp} from 'pino-http';

const LEVELS: Record<number, Level> = {[errorStatuses.internal]: 'error', [errorStatuses.unavailable]: 'warn'};

/** Logs a route's pattern and never its address, which can hold an invite code, a search or a location. */
export function logRequests(logger: Logger): RequestHandler {
    return pinoHttp<Request, Response>({
        logger,
        wrapSerializers: false,
        serializers: {
            req: ({method}: Request) => ({method}),
            res: ({statusCode, req}: Response) => ({statusCode, route: req.route?.path}),
        },
        customLogLevel: (_request, {statusCode}) => LEVELS[statusCode] ?? 'info',
    });
}
