import {decodeJwt} from 'jose';
import sharp from 'sharp';

export const signUpAll = (server, ...names) => Promise.all(names.map(name => server.signUp(name)));

export const idsOf = people => people.map(({id}) => id);

export const expectRefusal = (call, code) => expect(call).rejects.toMatchObject({code});

/** The error code of each call, or 'ok', sorted. */
export async function outcomesOf(calls) {
    const results = await Promise.allSettled(calls);
    return results.map(result => result.reason?.code ?? (result.status === 'fulfilled' ? 'ok' : result.reason)).sort();
}

export async function befriend(requester, addressee) {
    await requester.call('requestFriend', {userId: addressee.id});
    await addressee.call('answerFriendRequest', {userId: requester.id, status: 'accepted'});
}

export async function signInAgain(server, {email, password}) {
    return server.toAccount(await server.call('login', {email, password}), {email, password});
}

export const plainImage = (width = 64, height = 64) =>
    sharp({create: {width, height, channels: 3, background: 'teal'}});

export async function givePhoto(account) {
    const base64 = (await plainImage().jpeg().toBuffer()).toString('base64');
    return (await account.call('setPhoto', {base64})).user.photoUrl;
}

export const signInIdOf = ({accessToken}) => decodeJwt(accessToken).sid;

/** What the server tells open sockets while `act` runs. */
export async function newsDuring(server, act) {
    const tell = jest.spyOn(server.context.connections, 'tell');
    const disconnect = jest.spyOn(server.context.connections, 'disconnect');
    try {
        await act();
        const told = [...tell.mock.calls];
        return {
            heardBy: ({id}) => [...new Set(told.filter(([ids]) => ids.includes(id)).map(([, {type}]) => type))].sort(),
            disconnected: disconnect.mock.calls.flat(2).sort(),
        };
    } finally {
        tell.mockRestore();
        disconnect.mockRestore();
    }
}
