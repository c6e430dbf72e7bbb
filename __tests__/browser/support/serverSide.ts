import {randomUUID} from 'node:crypto';
import freePort from '../../../dev/server/freePort';
import {describeLocalProvider} from '../../../dev/server/openIdProvider';
import {grantTestLogin} from '../../../dev/server/testLogins';
import withDevRoutes from '../../../dev/server/withDevRoutes';
import {createThrowawayDatabase} from '../../../dev/support/throwawayDatabase';
import {issueResetCode} from '../../../server/src/services/accounts/resetCodes';
import {grantSignIn} from '../../../server/src/services/accounts/signIns';
import loadBundledData from '../../../server/src/services/loadBundledData';
import {testEnvironment} from '../../support/testEnvironment';
import {startTestServer} from '../../support/testServer';
import {enter} from '../../support/testSession';

export {formGroup} from '../../support/testServer';
export {createThrowawayDatabase, loadBundledData};

/** A test server with the development routes, on a copy of the template database. */
export async function startBrowserServer(templateUrl, pagesFolder) {
    const database = await createThrowawayDatabase(templateUrl);
    const port = await freePort(0, testEnvironment.HOST);
    const origin = `http://${testEnvironment.HOST}:${port}`;
    const server = await startTestServer({
        beside: {database},
        environment: {
            PORT: String(port),
            OPENID_PROVIDERS: JSON.stringify([describeLocalProvider(origin)]),
            SUPPORT_CONTACT: 'help@example.com',
        },
        surround: withDevRoutes({origin, pagesFolder}),
    });

    return {
        ...server,
        issueResetCode: account => issueResetCode(server.context, account.id),
        grantFor: account => grantSignIn(server.context, account.id),
        /** Lets an account with no phone `like`, `pass` and `say` in a session. */
        enter: (account, sessionId) => enter(server, account, sessionId),
        async createAccount(name) {
            const email = `${randomUUID().slice(0, 8)}@example.com`;
            return server.toAccount(await grantTestLogin(server.context, email, name), {email});
        },
        stop: () => server.stop().finally(database.drop),
    };
}
