import {closeCodes, limits} from '@noshnod/contract';
import times from 'lodash/times';
import WebSocket from 'ws';
import {serverForFile} from '../../support/testServer';
import {openSession} from '../../support/testSession';
import {TestSocket} from '../../support/testSocket';

const server = serverForFile();
const CUT_OFF = 1006;
let silent, greeted;

beforeAll(async () => {
    // This stops the heartbeats, which would cut off a silent phone for their own reason.
    await server.context.tasks.finish();
    // The wait for a hello runs while the other tests do.
    greeted = await TestSocket.signIn(server.url, await server.signUp());
    silent = await TestSocket.open(server.url);
});

afterEach(() => jest.restoreAllMocks());

const expectOpen = async socket => expect(await socket.operate({type: 'nonsense'})).toMatchObject({status: 'refused'});

test('a frame may be 16 KB, which holds the longest message in its longest spelling, and no more', async () => {
    const {members, sessionId} = await openSession(server, 1);
    const [{socket, steer}] = members;
    const text = '\\ud83c\\udf55'.repeat(limits.messageLength);
    const frameOf = clientId =>
        `{"type":"chat.send","sessionId":"${sessionId}","clientId":"${clientId}","text":"${text}"}`;

    socket.ws.send(frameOf('fits').padEnd(limits.frameBytes));
    await socket.event({type: 'chat.message'});
    socket.ws.send(frameOf('too-large').padEnd(limits.frameBytes + 1));
    expect(await socket.closed).toBe(closeCodes.frameTooLarge);
    expect((await steer('listMessages')).messages).toMatchObject([{clientId: 'fits'}]);
});

test('an account’s eleventh socket closes its oldest, and nobody else’s', async () => {
    const ada = await server.signUp();
    const oldest = await TestSocket.signIn(server.url, ada);
    const others = await Promise.all(times(9, () => TestSocket.signIn(server.url, ada)));
    await expectOpen(oldest);
    const eleventh = await TestSocket.signIn(server.url, ada);
    expect(await oldest.closed).toBe(closeCodes.tooManySockets);
    await Promise.all([...others, eleventh, greeted].map(expectOpen));
});

test('a phone that stops reading is cut off, while the others get everything', async () => {
    const {members, sessionId} = await openSession(server, 4);
    const [reader, ...talkers] = members;
    const terminate = jest.spyOn(WebSocket.prototype, 'terminate');
    // JSON spends six bytes on each of these, which fills the system's own buffers soonest.
    const text = '\u0001'.repeat(limits.messageLength);
    let sent = 0;

    reader.socket.ws.pause();
    while (terminate.mock.calls.length === 0) {
        for (const talker of talkers) {
            times(49, () => talker.socket.send({type: 'chat.send', sessionId, clientId: String(sent++), text}));
            await talker.say(text, {clientId: String(sent++)});
        }
    }
    reader.socket.ws.resume();
    expect(await reader.socket.closed).toBe(CUT_OFF);
    expect(talkers.at(-1).socket.state.messages.at(-1).id).toBe(sent);
}, 90_000);

test('a socket that never says hello is closed, and one that did stays open', async () => {
    expect([await silent.closed, silent.frames]).toEqual([closeCodes.unauthorized, []]);
    await expectOpen(greeted);
});
