import {closeCodes} from '@noshnod/contract';
import {decodeJwt} from 'jose';
import {signInAgain, signInIdOf} from '../../support/people';
import {serverForFile} from '../../support/testServer';
import {openSession} from '../../support/testSession';
import {TestSocket} from '../../support/testSocket';

const server = serverForFile();

// This stops the heartbeats, which would close these sockets too, only later.
beforeAll(() => server.context.tasks.finish());

afterEach(() => jest.restoreAllMocks());

function stopClockNearExpiry({accessToken}, offsetMs) {
    jest.spyOn(server.clock, 'now').mockReturnValue(new Date(decodeJwt(accessToken).exp * 1000 + offsetMs));
}

describe('a socket closes with its access token', () => {
    test('even if it is idle', async () => {
        const ada = await server.signUp();
        const socket = await TestSocket.open(server.url);
        // A stopped clock lets the hello through, however long it takes.
        stopClockNearExpiry(ada, -100);
        socket.send({type: 'hello', accessToken: ada.accessToken});
        expect(await socket.closed).toBe(closeCodes.unauthorized);
    });

    test('and applies nothing that comes later', async () => {
        const {members, sessionId} = await openSession(server, 1);
        const [ada] = members;
        stopClockNearExpiry(ada, 0);
        ada.socket.send({type: 'chat.send', sessionId, clientId: 'late', text: 'Too late'});
        expect([await ada.socket.closed, ada.socket.answers]).toEqual([closeCodes.unauthorized, []]);
        expect((await ada.steer('listMessages')).messages).toEqual([]);
    });
});

describe('a socket closes with its sign-in, and the account’s other phone keeps its own', () => {
    test.each([
        ['on sign-out', ada => server.call('logout', ada)],
        [
            'when the password is changed',
            ({password}, other) => other.call('changePassword', {currentPassword: password, newPassword: password}),
        ],
        [
            'when a used refresh token is replayed',
            async ada => {
                await server.call('refresh', await server.call('refresh', ada));
                await expect(server.call('refresh', ada)).rejects.toThrow();
            },
        ],
        [
            'at the next heartbeat, if the news of it was lost',
            async ada => {
                await server.db.query('DELETE FROM sign_ins WHERE id = $1', [signInIdOf(ada)]);
                await server.running.sockets.sendHeartbeats();
            },
        ],
    ])('%s', async (_, revoke) => {
        const ada = await server.signUp();
        const otherPhone = await signInAgain(server, ada);
        const [revoked, kept] = await Promise.all([ada, otherPhone].map(phone => TestSocket.signIn(server.url, phone)));
        await revoke(ada, otherPhone);
        expect(await revoked.closed).toBe(closeCodes.unauthorized);
        expect(await kept.operate({type: 'nonsense'})).toMatchObject({status: 'refused'});
    });
});
