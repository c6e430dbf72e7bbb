import type {Server} from 'node:http';
import {limits, SOCKET_PATH, timings} from '@noshnod/contract';
import pLimit from 'p-limit';
import {WebSocketServer} from 'ws';
import type {Context} from '../services/Context';
import type Peers from '../utils/peers/Peers';
import {admitUpgrades} from './admitUpgrades';
import {resync, sendHeartbeats} from './catchUp';
import Connection from './Connection';
import EventRate from './EventRate';
import type {Hub} from './Hub';
import Subscriptions from './Subscriptions';
import type Switchboard from './Switchboard';

const GREETINGS_AT_ONCE = 16;
const GOODBYE_WITHIN_MS = 2000;

export interface Sockets {
    sendHeartbeats(): Promise<void>;
    close(): Promise<void>;
}

export function serveSockets(
    http: Server,
    {context, switchboard, peers}: {context: Context; switchboard: Switchboard; peers: Peers},
): Sockets {
    const {settings, sessions, tasks, log} = context;
    const subscriptions = new Subscriptions(context);
    const eventRate = new EventRate(settings.SOCKET_EVENTS_PER_MINUTE);
    const hub: Hub = {context, switchboard, subscriptions, eventRate, arrivals: pLimit(GREETINGS_AT_ONCE)};
    const connections = new Set<Connection>();

    // ws takes `closeTimeout`, although its types do not list it.
    const options = {
        noServer: true,
        path: SOCKET_PATH,
        maxPayload: limits.frameBytes,
        clientTracking: false,
        closeTimeout: GOODBYE_WITHIN_MS,
    };
    const server = new WebSocketServer(options).on('connection', socket => {
        const connection = new Connection(socket, hub);
        connections.add(connection);
        socket.on('close', () => connections.delete(connection));
    });

    admitUpgrades(http, server, context);
    // Such as running out of file descriptors. Unheard, it would end the process.
    http.on('error', error => log.error({err: error}, 'accepting a connection failed'));

    peers.on('missed', () => tasks.run('catching up', () => resync(hub)));
    peers.on('news', news => {
        if (news.type === 'committed' && subscriptions.bySession.has(news.sessionId)) {
            // Reading it is what tells the subscribers. If that fails, the next heartbeat does.
            sessions.read(news.sessionId).catch(() => undefined);
        }
    });
    tasks.repeat('the heartbeat', timings.heartbeatMs, () => sendHeartbeats(hub));

    return {
        sendHeartbeats: () => sendHeartbeats(hub),
        async close() {
            server.close();
            await Promise.all([...connections].map(connection => connection.shutDown()));
        },
    };
}
