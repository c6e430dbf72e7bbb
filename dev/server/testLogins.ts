import type {Grant} from '@noshnod/contract';
import {isIP} from 'node:net';
import {Router, type Request} from 'express';
import {IsNull} from 'typeorm';
import User from '../../server/src/entities/User';
import {grantSignIn} from '../../server/src/services/accounts/signIns';
import type {Context} from '../../server/src/services/Context';
import {exclusively} from '../../server/src/utils/database/exclusively';
import {TEST_NAMES} from './testNames';

/** A test account has neither a password nor a social identity, so no route of the real server can sign it in. */
export async function grantTestLogin(context: Context, email: string, displayName: string | null): Promise<Grant> {
    const {db, clock} = context;
    const user = await exclusively(
        db,
        'test login',
        async manager =>
            (await manager.findOneBy(User, {email, passwordHash: IsNull(), authSubject: IsNull()})) ??
            manager.save(User, {email, displayName, createdAt: clock.now()}),
    );
    return grantSignIn(context, user.id);
}

/** Another website's request names that site as its origin, or as its host if the site has pointed its name at us. */
function comesFromOurPage(request: Request): boolean {
    const isOurHost = request.hostname === 'localhost' || isIP(request.hostname.replace(/[[\]]/g, '')) !== 0;
    return isOurHost && request.get('origin') === `http://${request.host}`;
}

export function testLoginRoutes(context: Context): Router {
    return Router().post('/:name', async (request, response) => {
        const {name} = request.params;
        if (!comesFromOurPage(request)) {
            response.sendStatus(403);
        } else if (!TEST_NAMES.includes(name)) {
            response.sendStatus(404);
        } else {
            response.json(await grantTestLogin(context, `${name.toLowerCase()}@example.com`, name));
        }
    });
}
