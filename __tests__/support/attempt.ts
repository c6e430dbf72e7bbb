import {once} from 'node:events';
import {closeCodes, operationSchema, routes} from '@noshnod/contract';
import differenceBy from 'lodash/differenceBy';
import findKey from 'lodash/findKey';
import {callRoute} from './testServer';
import {TestSocket} from './testSocket';

const LAST_FRAME = {type: 'nonsense', clientId: 'last'};

function attemptRoute(server, name, input, account) {
    return callRoute(server.url, name, input, account?.accessToken).then(
        reply => ({problems: [], received: reply}),
        ({code, message}) => ({problems: [{code: code ?? message, message}], received: message}),
    );
}

/** Frames are handled in order, so only the answer to an operation can come later than that to the last frame. */
async function converse(socket, frames) {
    const awaited = [...frames.filter(frame => operationSchema.safeParse(frame).success), LAST_FRAME];
    [...frames, LAST_FRAME].forEach(frame => socket.send(frame));
    while (differenceBy(awaited, socket.answers, 'clientId').length > 0) {
        await once(socket.ws, 'message');
    }
}

async function attemptFrames(server, ...frames) {
    const socket = await TestSocket.open(server.url);
    const closeCode = await Promise.race([socket.closed, converse(socket, frames)]);
    socket.ws.close();
    expect(socket.strays).toEqual([]);
    const refusals = [...socket.frames, ...socket.answers].filter(
        ({error, clientId}) => error && clientId !== LAST_FRAME.clientId,
    );
    return {
        problems: closeCode
            ? [{code: findKey(closeCodes, code => code === closeCode) ?? closeCode}]
            : refusals.map(({error}) => error),
        received: socket.frames,
    };
}

/** Tries a route or a client frame, signed out if there is no account. Gives any refusals, and all that came back. */
export function attempt(server, name, input, account) {
    if (name in routes) {
        return attemptRoute(server, name, input, account);
    }
    if (!account) {
        return attemptFrames(server, {...input, accessToken: ''});
    }
    const hello = {type: 'hello', accessToken: account.accessToken};
    return name === 'hello' ? attemptFrames(server, input) : attemptFrames(server, hello, input);
}
