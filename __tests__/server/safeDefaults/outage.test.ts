import FaultyProxy from '../../../dev/proxy/FaultyProxy';
import {administer, databaseName} from '../../../server/src/utils/database/localDatabase';
import {outcomesOf} from '../../support/people';
import {formGroup, serverForFile, startTestServer} from '../../support/testServer';

const server = serverForFile({environment: {LOG_LEVEL: 'silent'}});

const allowConnections = allowed =>
    administer(server.database.url, async admin => {
        const name = databaseName(server.database.url);
        await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${allowed}`);
        if (!allowed) {
            await admin.query('SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1', [
                name,
            ]);
        }
    });

test('while the database is down, /health and every route answer 503, and nobody is signed out', async () => {
    const ada = await server.signUp();
    const tryEverything = () =>
        outcomesOf([
            server.call('getHealth'),
            server.call('login', ada),
            server.call('refresh', ada),
            ada.call('getMe'),
        ]);
    await allowConnections(false);
    expect(await tryEverything()).toEqual(Array(4).fill('unavailable'));
    await allowConnections(true);
    expect(await tryEverything()).toEqual(Array(4).fill('ok'));
});

test('/health answers 503 while the database hangs, and 200 once it answers again', async () => {
    const proxy = await FaultyProxy.start(() => server.database.url);
    const behindProxy = await startTestServer({
        beside: server,
        environment: {DATABASE_URL: proxy.url, LOG_LEVEL: 'silent'},
    });
    try {
        const stalled = proxy.stallAt('request', bytes => bytes.includes('SELECT 1'));
        expect(await outcomesOf([behindProxy.call('getHealth')])).toEqual(['unavailable']);
        (await stalled).resume();
        expect(await behindProxy.call('getHealth')).toEqual({status: 'ok'});
    } finally {
        await behindProxy.stop();
        proxy.close();
    }
});

test('a connection that is cut inside a transaction gives a 503, and changes nothing', async () => {
    const ada = await server.signUp();
    await server.db.query(`
        CREATE FUNCTION cut() RETURNS trigger LANGUAGE plpgsql
            AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NEW; END';
        CREATE TRIGGER cut BEFORE INSERT ON memberships EXECUTE FUNCTION cut()`);
    expect(await outcomesOf([formGroup(ada)])).toEqual(['unavailable']);
    expect(await server.db.query('SELECT FROM groups')).toEqual([]);
});
