import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import OperatorError from '../../server/src/utils/OperatorError';

/** Checks that `port` is free, or finds a free one for 0. The local provider needs its address in advance. */
export default async function freePort(port: number, host: string): Promise<number> {
    const probe = createServer().listen(port, host);
    try {
        await once(probe, 'listening');
    } catch (error) {
        const {code} = error as NodeJS.ErrnoException;
        throw new OperatorError(
            code === 'EADDRINUSE'
                ? `Port ${port} is taken: stop what is using it, or set PORT to another.`
                : `Cannot listen on ${host}:${port} (${code}): check HOST and PORT.`,
        );
    }
    const found = (probe.address() as AddressInfo).port;
    await once(probe.close(), 'close');
    return found;
}
