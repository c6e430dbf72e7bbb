import {randomUUID} from 'node:crypto';
import {buildRequest, errorReplySchema, routes} from '@noshnod/contract';
import {decodeJwt} from 'jose';
import AdjustableClock from '../../dev/standIns/AdjustableClock';
import PushRecorder from '../../dev/standIns/PushRecorder';
import {createThrowawayDatabase} from '../../dev/support/throwawayDatabase';
import startServer from '../../server/src/startServer';
import {readSettings} from '../../server/src/utils/settings';
import {testEnvironment} from './testEnvironment';

/** Calls a route by name. A reply must be exactly what the contract says; an error rejects as `{status, code}`. */
export async function callRoute(serverUrl, name, input = {}, accessToken?) {
    const route = routes[name];
    const {target, body} = buildRequest(route, input);
    const response = await fetch(serverUrl + target, {
        method: route.method,
        headers: {'content-type': 'application/json', ...(accessToken && {authorization: `Bearer ${accessToken}`})},
        body,
    });
    const reply = JSON.parse(await response.text());
    if (!response.ok) {
        const {error} = errorReplySchema.parse(reply);
        throw Object.assign(new Error(error.message), {status: response.status, code: error.code});
    }
    expect(route.reply.parse(reply)).toEqual(reply);
    return reply;
}

/** The real server on a free port. It gets a database of its own, unless it runs `beside` another test server. */
export async function startTestServer({environment = {}, beside = undefined, ...options} = {}) {
    const database = beside?.database ?? (await createThrowawayDatabase());
    const clock = beside?.clock ?? new AdjustableClock();
    const recorder = new PushRecorder();
    const running = await startServer({
        settings: readSettings({...testEnvironment, DATABASE_URL: database.url, ...environment}),
        clock,
        createPushSender: recorder.createPushSender,
        ...options,
    });
    const url = `http://127.0.0.1:${running.port}`;

    /** `call` refreshes once when the test has moved the clock past the token's life. */
    const toAccount = (grant, credentials = {}) => ({
        ...grant,
        ...credentials,
        id: grant.user.id,
        async refresh() {
            Object.assign(this, await callRoute(url, 'refresh', {refreshToken: this.refreshToken}));
        },
        async freshToken() {
            const {exp} = decodeJwt(this.accessToken);
            if (exp * 1000 < clock.now().getTime() + 5000) {
                await this.refresh();
            }
            return this.accessToken;
        },
        async call(name, input?) {
            return callRoute(url, name, input, await this.freshToken());
        },
    });

    return {
        url,
        database,
        clock,
        running,
        context: running.context,
        db: running.context.db,
        pushes: recorder.calls,
        call: (name, input?) => callRoute(url, name, input),
        toAccount,
        async signUp(displayName = 'Ada') {
            const credentials = {email: `${randomUUID()}@example.com`, password: 'correct horse'};
            const account = toAccount(await callRoute(url, 'register', credentials), credentials);
            await account.call('updateMe', {displayName});
            return account;
        },
        async stop() {
            await running.stop();
            if (!beside) {
                await database.drop();
            }
        },
    };
}

/** One server for all the tests of a file. */
export function serverForFile(options?) {
    const server = {};
    beforeAll(async () => {
        Object.assign(server, await startTestServer(options));
    });
    afterAll(() => server.stop?.());
    return server;
}

export async function formGroup(owner, ...others) {
    let {group} = await owner.call('createGroup', {name: 'Lunch'});
    for (const member of others) {
        ({group} = await member.call('joinGroup', {code: group.inviteCode}));
    }
    return group;
}
