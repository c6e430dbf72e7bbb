import express, {type Express} from 'express';
import helmet from 'helmet';
import type {Context} from '../services/Context';
import {throttle} from '../services/limits/throttle';
import {networkOf} from '../utils/networkOf';
import Refusal from '../utils/Refusal';
import {createAppLinkRouter} from './appLinks';
import {createApiRouter} from './http/createApiRouter';
import {logRequests} from './http/logRequests';
import {replyWithError} from './http/replyWithError';
import {createPageRouter} from './pages/createPageRouter';
import {createPhotoRouter} from './photos';

export default function createHttpApp(context: Context): Express {
    const {settings, log} = context;
    return express()
        .set('trust proxy', settings.PROXY_HOPS)
        .disable('etag')
        .use(logRequests(log), helmet())
        .use(async (request, response, next) => {
            // A phone's own HTTP cache would keep an account's data after it has signed out.
            response.set('Cache-Control', 'no-store');
            await throttle(context, 'requestsByAddress', networkOf(request.ip));
            next();
        })
        .use(
            createApiRouter(context),
            createPhotoRouter(context),
            createPageRouter(settings),
            createAppLinkRouter(settings),
        )
        .use(() => {
            throw new Refusal('not_found', 'There is nothing at this address. Check it and try again.');
        })
        .use(replyWithError);
}
