import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {DestinationStream} from 'pino';
import createHttpApp from './routes/createHttpApp';
import {createProviderKeys} from './services/accounts/createProviderKeys';
import type {Connections, Context, PushSender} from './services/Context';
import {createLimiters} from './services/limits/createLimiters';
import type {Clock} from './utils/clock';
import {openDatabase} from './utils/database';
import {createLogger} from './utils/logger';
import type {Settings} from './utils/settings';

export interface ServerOptions {
    settings: Settings;
    clock: Clock;
    createPushSender(parts: Pick<Context, 'db' | 'connections'>): PushSender;
    /** Lets an entry point put routes of its own in front of the API. */
    surround?(api: RequestListener, context: Context): RequestListener;
    logDestination?: DestinationStream;
}

export interface RunningServer {
    port: number;
    context: Context;
    /** Finishes the work in flight first. */
    stop(): Promise<void>;
}

export default async function startServer(options: ServerOptions): Promise<RunningServer> {
    const {settings, clock} = options;
    const db = await openDatabase(settings.DATABASE_URL);
    const connections: Connections = {tell() {}, disconnect() {}};
    const log = createLogger(settings, options.logDestination);
    const context = {
        db,
        settings,
        clock,
        log,
        connections,
        pushSender: options.createPushSender({db, connections}),
        limiters: createLimiters(db, settings),
        providerKeys: createProviderKeys(),
    };
    const api = createHttpApp(context);
    const http = createServer(options.surround?.(api, context) ?? api).listen(settings.PORT, settings.HOST);
    await once(http, 'listening');
    return {
        port: (http.address() as AddressInfo).port,
        context,
        async stop() {
            await once(http.close(), 'close');
            await db.destroy();
        },
    };
}
