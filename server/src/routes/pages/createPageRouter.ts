import {readLink} from '@noshnod/contract';
import {Router} from 'express';
import type {Settings} from '../../utils/settings';
import {brokenLinkPage, linkPage} from './linkPage';
import {privacyPage} from './privacyPage';
import {termsPage} from './termsPage';

export function createPageRouter(settings: Settings): Router {
    return Router()
        .get(['/join/:code', '/open/:sessionId'], (request, response) => {
            const link = readLink(request.path);
            response
                .set('X-Robots-Tag', 'noindex')
                .status(link ? 200 : 404)
                .send(link ? linkPage(link) : brokenLinkPage());
        })
        .get('/privacy', (_request, response) => response.send(privacyPage(settings)))
        .get('/terms', (_request, response) => response.send(termsPage(settings)));
}
