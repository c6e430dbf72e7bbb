import type {OpenSocket} from '../definitions/Device';

export const openSocket: OpenSocket = (url, listener) => {
    const socket = new WebSocket(url);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = ({data}) => listener.onMessage(String(data));
    // A close event follows every error, so errors need no handler of their own.
    socket.onclose = ({code}) => listener.onClose(code);
    return {send: text => socket.send(text), close: () => socket.close()};
};
