import type {Device, RawSocket} from '../../src/definitions/Device';
import type {Observed} from '../../src/definitions/Observed';

type Network = Pick<Device, 'http' | 'openSocket'>;

const ABNORMAL_CLOSURE = 1006;

/** Puts a radio in front of a real network: while it is off nothing connects, and turning it off cuts what is open. */
export default function createNetwork(real: Network, isConnected: Observed<boolean>): Network {
    const onDisconnect = (cut: () => void): (() => void) => isConnected.subscribe(connected => connected || cut());

    return {
        async http(url, request) {
            if (!isConnected.getState()) {
                throw new TypeError('Network request failed');
            }
            const radio = new AbortController();
            const stopWatching = onDisconnect(() => radio.abort(new TypeError('Network request failed')));
            try {
                const response = await real.http(url, {
                    ...request,
                    signal: AbortSignal.any([request.signal, radio.signal]),
                });
                // React Native's fetch, too, settles only once the whole body is in.
                const text = await response.text();
                return {status: response.status, text: async () => text};
            } finally {
                stopWatching();
            }
        },

        openSocket(url, listener): RawSocket {
            if (!isConnected.getState()) {
                setTimeout(() => listener.onClose(ABNORMAL_CLOSURE));
                return {send() {}, close() {}};
            }
            let isLive = true;
            const end = (code: number | undefined): void => {
                if (isLive) {
                    isLive = false;
                    stopWatching();
                    listener.onClose(code);
                }
            };
            const stopWatching = onDisconnect(() => {
                socket.close();
                end(ABNORMAL_CLOSURE);
            });
            const socket = real.openSocket(url, {
                onOpen: () => isLive && listener.onOpen(),
                onMessage: text => isLive && listener.onMessage(text),
                onClose: end,
            });
            return socket;
        },
    };
}
