import type {Server} from 'node:http';
import proxyAddr from 'proxy-addr';
import type {WebSocketServer} from 'ws';
import type {Context} from '../services/Context';
import {throttle} from '../services/limits/throttle';
import {networkOf} from '../utils/networkOf';
import type RateRefusal from '../utils/RateRefusal';

/** Counts the opening of a socket against its address's rate of requests, since Express never sees it. */
export function admitUpgrades(http: Server, sockets: WebSocketServer, context: Context): void {
    http.on('upgrade', (request, stream, head) => {
        const address = proxyAddr(request, (_, hop) => hop < context.settings.PROXY_HOPS);
        stream.on('error', () => stream.destroy());
        throttle(context, 'requestsByAddress', networkOf(address)).then(
            () => sockets.handleUpgrade(request, stream, head, socket => sockets.emit('connection', socket, request)),
            ({retryAfterSeconds}: RateRefusal) => {
                const headers = `Retry-After: ${retryAfterSeconds}\r\nConnection: close`;
                stream.end(`HTTP/1.1 429 Too Many Requests\r\n${headers}\r\n\r\n`, () => stream.destroy());
            },
        );
    });
}
