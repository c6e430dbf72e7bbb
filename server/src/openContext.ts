import type {DestinationStream} from 'pino';
import Switchboard from './realtime/Switchboard';
import {createProviderKeys} from './services/accounts/createProviderKeys';
import type {Context, PushSender} from './services/Context';
import {createLimiters} from './services/limits/createLimiters';
import {createAudienceLoader} from './services/notifications/createAudienceLoader';
import {announceChange} from './services/sessions/announceChange';
import SessionCache from './services/sessions/storage/SessionCache';
import SessionWriter from './services/sessions/storage/SessionWriter';
import {COMMITS_AT_ONCE} from './services/sessions/storage/WriteQueue';
import type {Clock} from './utils/clock';
import {openDatabase} from './utils/database/connecting';
import {describePool} from './utils/database/describePool';
import {createLogger} from './utils/logger';
import Peers from './utils/peers/Peers';
import BackgroundTasks from './utils/scheduling/BackgroundTasks';
import type {Settings} from './utils/settings';

const SHARED_CONNECTIONS = 10;
// One to listen to the other servers, and one to notify them.
const PEER_CONNECTIONS = 2;

export interface ContextOptions {
    settings: Settings;
    clock: Clock;
    createPushSender(parts: Pick<Context, 'db' | 'connections'>): PushSender;
    logDestination?: DestinationStream;
}

interface OpenContext {
    context: Context;
    switchboard: Switchboard;
    peers: Peers;
    close(): Promise<void>;
}

/** Builds what services need. A command uses it without a server, and its news still reaches the running ones. */
export default async function openContext({
    settings,
    clock,
    createPushSender,
    logDestination,
}: ContextOptions): Promise<OpenContext> {
    const log = createLogger(settings, logDestination);
    // Migrations may take longer than the pools below allow.
    await (await openDatabase(settings.DATABASE_URL)).destroy();
    // A connection can be lost between a commit and its reply, and then nobody is told of that commit.
    const onConnectionLost = (): void => peers.reportLostNews();
    const db = describePool(settings, SHARED_CONNECTIONS, onConnectionLost);
    const reservedDb = describePool(settings, COMMITS_AT_ONCE + PEER_CONNECTIONS, onConnectionLost);
    const peers = new Peers(reservedDb, log, settings.DATABASE_TIMEOUT_SECONDS * 1000);
    await Promise.all([db.initialize(), reservedDb.initialize()]);
    const tasks = new BackgroundTasks(log);
    const connections = new Switchboard(peers, {db, settings, tasks});
    const sessions = new SessionCache(db);
    const context: Context = {
        db,
        settings,
        clock,
        log,
        tasks,
        connections,
        sessions,
        writer: new SessionWriter({
            db,
            reservedDb,
            sessions,
            clock,
            log,
            onCommit(change) {
                peers.publish({type: 'committed', sessionId: change.after.id});
                announceChange(context, change);
            },
        }),
        pushSender: createPushSender({db, connections}),
        audiences: createAudienceLoader(db),
        limiters: createLimiters(db, settings),
        providerKeys: createProviderKeys(),
    };
    return {
        context,
        switchboard: connections,
        peers,
        async close() {
            await tasks.finish();
            await peers.close();
            await Promise.all([db.destroy(), reservedDb.destroy()]);
        },
    };
}
