import {randomUUID} from 'node:crypto';
import {schemeLink} from '@noshnod/contract';
import {expect, formGroup, startSession} from '../support';

export const topCard = phone => phone.screen.getByTestId('top-card');
export const panelTab = (phone, name) => phone.screen.getByRole('tab', {name});
export const showPanel = (phone, name) => panelTab(phone, name).click();
export const toast = (phone, text) => phone.screen.getByRole('alert').filter({hasText: text});
export const placeRow = (phone, place) =>
    phone.screen.getByRole('button').filter({has: phone.page.locator('svg'), hasText: place.name});

export const expectOnTop = (phone, place) => expect(topCard(phone).getByText(place.name, {exact: true})).toBeVisible();
export const expectText = (phone, text) => expect(phone.screen.getByText(text, {exact: true})).toBeVisible();

export function openSession(phone, sessionId) {
    return phone.openLink(schemeLink({kind: 'session', sessionId}));
}

/** The first of `people` starts a session in a new group, and those who are phones open it. */
export async function gather(people, setup = {}) {
    const group = await formGroup(...people);
    const {session, candidates} = await startSession(people[0], group, setup);
    for (const phone of people.filter(someone => someone.page)) {
        await openSession(phone, session.id);
        await expect(panelTab(phone, 'Deck')).toBeVisible();
    }
    return {group, sessionId: session.id, cards: candidates};
}

/** Swipes as a phone's or an account's user, from a socket of its own. */
export async function swipeAs(server, someone, sessionId, {like = [], pass = []}) {
    const {socket} = await server.enter(someone.account ?? someone, sessionId);
    const places = [...like, ...pass];
    for (const place of places) {
        const decision = like.includes(place) ? 'like' : 'pass';
        socket.send({type: 'swipe', clientId: randomUUID(), sessionId, restaurantId: place.id, decision});
    }
    await expect.poll(() => socket.answers.filter(({status}) => status === 'accepted').length).toBe(places.length);
    socket.ws.close();
}

/** The swipes that the server holds for a phone's user, as `[restaurantId, decision]`. */
export async function storedSwipes(server, phone, sessionId) {
    const {socket} = await server.enter(phone.account, sessionId);
    socket.ws.close();
    return socket.state.swipes.map(({restaurantId, decision}) => [restaurantId, decision]);
}

/** Moves the server's clock, and tells the phones. */
export async function waitMinutes(server, minutes) {
    server.clock.advance(minutes * 60_000);
    await server.running.sockets.sendHeartbeats();
}

export async function showPeopleAsHost(phone) {
    await phone.tap('Session options');
    await phone.tap('People');
}
