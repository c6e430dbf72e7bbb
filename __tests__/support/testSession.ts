import {CENTER} from './restaurants';
import {formGroup} from './testServer';
import {TestSocket} from './testSocket';

export const SETUP = {
    areaKind: 'zip',
    areaLabel: 'Allston, MA 02134',
    centerLat: CENTER.lat,
    centerLon: CENTER.lon,
    radiusKm: 5,
};

const NAMES = ['Ada', 'Ben', 'Cy', 'Dee', 'Eli', 'Fay'];

/** Gives an account a socket in the session, and short ways to act there. */
export async function enter(server, account, sessionId) {
    const socket = await TestSocket.signIn(server.url, account, {deviceToken: account.id});
    await socket.subscribe(sessionId);
    const operate = operation => socket.operate({sessionId, ...operation});
    return Object.assign(Object.create(account), {
        socket,
        like: (restaurantId, more?) => operate({type: 'swipe', restaurantId, decision: 'like', ...more}),
        pass: (restaurantId, more?) => operate({type: 'swipe', restaurantId, decision: 'pass', ...more}),
        undo: (swipe, more?) => operate({type: 'undo', swipeClientId: swipe.clientId, ...more}),
        say: (text, more?) => operate({type: 'chat.send', text, ...more}),
        call: (name, input?) => account.call(name, input),
        freshToken: () => account.freshToken(),
        steer: (name, input?) => account.call(name, {sessionId, ...input}),
    });
}

/** A new group whose first member has started a session. Members are spread over the servers given. */
export async function openSession(servers, size = 2, setup = {}) {
    const all = [servers].flat();
    const accounts = await Promise.all(NAMES.slice(0, size).map(name => all[0].signUp(name)));
    const group = await formGroup(...accounts);
    const {snapshot} = await accounts[0].call('startSession', {groupId: group.id, ...SETUP, ...setup});
    const sessionId = snapshot.session.id;
    const members = await Promise.all(
        accounts.map((account, index) => enter(all[index % all.length], account, sessionId)),
    );
    return {group, sessionId, snapshot, members, cards: snapshot.candidates.map(card => card.id)};
}
