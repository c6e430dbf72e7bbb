import {closeCodes} from '@noshnod/contract';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import EchoSocketServer from './EchoSocketServer';
import MemoryApi from './MemoryApi';

interface StandIns {
    url: string;
    api: MemoryApi;
    realtime: EchoSocketServer;
    stop(): Promise<void>;
}

/** Both stand-ins on one free port, where the app expects the real server. */
export default async function startStandIns(): Promise<StandIns> {
    const api = new MemoryApi();
    const server = api.app.listen(0, '127.0.0.1');
    const realtime = new EchoSocketServer(server, token => api.accessTokens.has(token));
    await once(server, 'listening');

    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        api,
        realtime,
        async stop() {
            realtime.closeAll(closeCodes.shuttingDown);
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}
