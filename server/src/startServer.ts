import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import openContext, {type ContextOptions} from './openContext';
import {serveSockets, type Sockets} from './realtime/serveSockets';
import createHttpApp from './routes/createHttpApp';
import type {Context} from './services/Context';
import {SWEEP_INTERVAL_MS, sweepSessions} from './services/sessions/sweepSessions';

const REQUESTS_FINISH_WITHIN_MS = 10_000;
// Longer than a proxy's own, or it could send a request down a connection that is just being closed.
const KEEP_ALIVE_MS = 125_000;
// Every phone reconnects at once after a restart, which would overflow the default of 511.
const PENDING_CONNECTIONS = 4096;

export interface ServerOptions extends ContextOptions {
    /** Lets an entry point put routes of its own in front of the API. */
    surround?(api: RequestListener, context: Context): RequestListener;
}

interface RunningServer {
    port: number;
    context: Context;
    sockets: Sockets;
    /** Finishes the work in flight first. */
    stop(): Promise<void>;
}

async function finishRequests(http: Server): Promise<void> {
    // Node keeps a connection open after its last reply, even while closing.
    const reaper = setInterval(() => http.closeIdleConnections(), 50);
    const deadline = setTimeout(() => http.closeAllConnections(), REQUESTS_FINISH_WITHIN_MS);
    await once(http.close(), 'close');
    clearInterval(reaper);
    clearTimeout(deadline);
}

export default async function startServer(options: ServerOptions): Promise<RunningServer> {
    const opened = await openContext(options);
    const {context} = opened;
    const api = createHttpApp(context);
    const http = createServer({keepAliveTimeout: KEEP_ALIVE_MS}, options.surround?.(api, context) ?? api);
    try {
        await opened.peers.listen();
        await once(
            http.listen({port: context.settings.PORT, host: context.settings.HOST, backlog: PENDING_CONNECTIONS}),
            'listening',
        );
    } catch (error) {
        await opened.close();
        throw error;
    }
    const sockets = serveSockets(http, opened);
    context.tasks.repeat('ending idle sessions', SWEEP_INTERVAL_MS, () => sweepSessions(context));
    return {
        port: (http.address() as AddressInfo).port,
        context,
        sockets,
        async stop() {
            await Promise.all([finishRequests(http), sockets.close()]);
            await opened.close();
        },
    };
}
