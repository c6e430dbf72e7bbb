import type {EventEmitter} from 'node:events';
import express, {type RequestHandler} from 'express';
import type {ServerOptions} from '../../server/src/startServer';
import {localProviderRoutes} from './openIdProvider';
import {devPaths} from './paths';
import {testLoginRoutes} from './testLogins';

interface DevOptions {
    origin: string;
    pagesFolder: string;
    /** Emits `built` when the pages have changed, and `stopped` when they no longer will. */
    builds?: EventEmitter;
}

function announceRebuilds(builds: DevOptions['builds']): RequestHandler {
    return (_request, response) => {
        if (!builds) {
            // Tells an EventSource not to come back.
            response.sendStatus(204);
            return;
        }
        const announce = (): unknown => response.write('data: built\n\n');
        const end = (): unknown => response.destroy();
        response.type('text/event-stream').flushHeaders();
        builds.on('built', announce).on('stopped', end);
        response.on('close', () => builds.off('built', announce).off('stopped', end));
    };
}

/** Puts the pages, the test logins and the local OpenID provider in front of the real API, on one origin. */
export default function withDevRoutes({origin, pagesFolder, builds}: DevOptions): ServerOptions['surround'] {
    return (api, context) =>
        express()
            .disable('x-powered-by')
            .use(devPaths.testLogin, testLoginRoutes(context))
            .use(devPaths.openId, localProviderRoutes(origin))
            .get(devPaths.openIdRedirect, (_request, response) => response.type('html').end())
            .get(devPaths.rebuilds, announceRebuilds(builds))
            .use(express.static(pagesFolder, {setHeaders: response => response.set('X-Frame-Options', 'SAMEORIGIN')}))
            .use((request, response) => api(request, response));
}
