import {enter, openSession, SETUP} from '../../support/testSession';

export const DAY = 24 * 60 * 60_000;

/** Ada and Ben both like the first card, and Ada alone likes the second. */
export async function reachMatch(server, setup?) {
    const session = await openSession(server, 2, setup);
    const [ada, ben] = session.members;
    const [match, nearMatch] = session.cards;
    await Promise.all([ada.like(match), ben.like(match), ada.like(nearMatch)]);
    return {...session, ada, ben, match, nearMatch};
}

/** Someone who joins the group after its session has started. */
export async function joinLater(server, group) {
    const latecomer = await server.signUp('Lou');
    await latecomer.call('joinGroup', {code: group.inviteCode});
    return latecomer;
}

export async function startAgain(server, account, group, setup?) {
    const {snapshot} = await account.call('startSession', {groupId: group.id, ...SETUP, ...setup});
    return {snapshot, host: await enter(server, account, snapshot.session.id)};
}

export const idsOf = items => items.map(({id}) => id);
