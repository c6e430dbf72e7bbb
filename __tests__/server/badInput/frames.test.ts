import {closeCodes, limits} from '@noshnod/contract';
import {digestTables} from '../../support/tables';
import {serverForFile} from '../../support/testServer';
import {openSession} from '../../support/testSession';
import {TestSocket} from '../../support/testSocket';

const server = serverForFile();
let ada, eve, message, before;

beforeAll(async () => {
    const {members, sessionId} = await openSession(server, 1);
    [ada] = members;
    eve = await server.signUp('Eve');
    message = {type: 'chat.send', sessionId, clientId: 'never-stored', text: 'Hello'};
    before = await digestTables(server.db);
});

afterEach(async () => expect(await digestTables(server.db)).toEqual(before));

const DEPTH = limits.frameBytes / 2 - 50;
const NESTED = '['.repeat(DEPTH) + ']'.repeat(DEPTH);

describe.each([
    ['nothing', ''],
    ['malformed JSON', '{"type": "subscribe"'],
    ['null', 'null'],
    ['a list', '[{"type": "hello"}]'],
    ['an unknown type', '{"type": "teleport"}'],
    ['a type that every object inherits', '{"type": "constructor"}'],
    ['a type that only the server sends', '{"type": "friends.changed"}'],
    ['a type nested thousands deep', `{"type": ${NESTED}}`],
    ['a field nested thousands deep', `{"type": "subscribe", "sessionId": ${NESTED}}`],
])('a frame that holds %s', (_, text) => {
    test('gets an error, and the socket goes on working', async () => {
        const socket = await TestSocket.signIn(server.url, ada);
        socket.ws.send(text);
        expect(await socket.frame({type: 'error'})).toMatchObject({error: {code: 'invalid_input'}});
        expect(await socket.subscribe(message.sessionId)).toHaveProperty('candidates');
    });

    test('closes a socket that has not said hello, and what follows is ignored', async () => {
        const socket = await TestSocket.open(server.url);
        socket.ws.send(text);
        socket.send({type: 'hello', accessToken: ada.accessToken});
        socket.send(message);
        expect([await socket.closed, socket.frames]).toEqual([closeCodes.unauthorized, []]);
    });
});

const NOT_UTF8 = 1007;

test.each([
    ['a binary frame', 'utf8', true, closeCodes.binaryFrame],
    ['a text frame that is not UTF-8', 'latin1', false, NOT_UTF8],
])('%s closes the socket, and what follows is ignored', async (_, encoding, binary, closeCode) => {
    const socket = await TestSocket.signIn(server.url, ada);
    socket.ws.send(Buffer.from(JSON.stringify({...message, text: 'Café'}), encoding), {binary});
    socket.send(message);
    expect(await socket.closed).toBe(closeCode);
});

test('a second hello is refused, and does not change whose socket it is', async () => {
    const socket = await TestSocket.signIn(server.url, eve);
    socket.send({type: 'hello', accessToken: ada.accessToken});
    expect(await socket.frame({type: 'error'})).toMatchObject({error: {code: 'invalid_input'}});
    expect(await socket.operate(message)).toMatchObject({error: {code: 'not_found'}});
});
