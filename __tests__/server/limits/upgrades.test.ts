import {SOCKET_PATH} from '@noshnod/contract';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import WebSocket from 'ws';
import {serverForFile} from '../../support/testServer';

function openFrom(server, address) {
    const socket = new WebSocket(server.url + SOCKET_PATH, {headers: {'x-forwarded-for': address}});
    return new Promise(resolve =>
        socket.on('open', () => resolve('open')).on('unexpected-response', (_, {statusCode}) => resolve(statusCode)),
    );
}

describe.each([
    ['behind a proxy, which is believed', '1', 'open'],
    ['with no proxy, whatever the client claims', '0', 429],
])('%s', (_, hops, fromElsewhere) => {
    const server = serverForFile({environment: {REQUESTS_PER_MINUTE: '1', PROXY_HOPS: hops}});

    test('an address can open only as many sockets as it can make requests', async () => {
        const outcomes = await Promise.all(times(21, index => openFrom(server, `10.0.0.${index}, 192.0.2.1`)));
        expect(countBy(outcomes)).toEqual({open: 20, 429: 1});
        expect(await openFrom(server, '192.0.2.2')).toBe(fromElsewhere);
    });
});
