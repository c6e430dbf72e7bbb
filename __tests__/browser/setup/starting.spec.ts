import {expectOnTop, expectText, toast, topCard} from '../deck/scene';
import {expect, formGroup, startSession, test} from '../support';
import {enterAllstonZip, field, goToSetup, setUpInNewGroup, start} from './steps';

async function afterOneSession(server, setup) {
    const account = await server.createAccount('Ada');
    const {session} = await startSession(account, await formGroup(account), setup);
    await account.call('endSession', {sessionId: session.id});
    return account;
}

test('three taps lead from Home to the first card of a repeat session', async ({openPhone, server}) => {
    const choices = {radiusKm: 7, cuisines: ['pizza'], sort: 'name', mealType: 'lunch', favoritesFirst: true};
    const openAt = new Date(Date.now() + 3_600_000).toISOString();
    const ada = await openPhone({account: await afterOneSession(server, {...choices, note: 'Quick!', openAt})});

    await goToSetup(ada);
    const {session} = await start(ada, server);
    await expect(topCard(ada)).toBeVisible();
    expect(session).toMatchObject({...choices, areaLabel: 'Allston, MA 02134', note: null, openAt: null});
});

test('a repeat session at the current location takes a fresh fix', async ({openPhone, server}) => {
    const account = await afterOneSession(server, {areaKind: 'location'});
    const ada = await openPhone({account, location: {lat: 40.75061, lon: -73.99716}});
    await goToSetup(ada);
    expect((await start(ada, server)).session).toMatchObject({centerLat: 40.751, centerLon: -73.997});
});

test('favorites first is suggested to a group of four, and stays off unless chosen', async ({openPhone, server}) => {
    const ada = await openPhone();
    const [ben, cy, dee] = await Promise.all(['Ben', 'Cy', 'Dee'].map(name => server.createAccount(name)));
    const group = await setUpInNewGroup(ada, ben, cy);
    await expect(ada.screen.getByText(/^The order reflects others' swipes/)).toBeVisible();
    await dee.call('joinGroup', {code: group.inviteCode});
    await expect(ada.screen.getByText('Suggested for a group of 4')).toBeVisible();
    await expect(ada.screen.getByRole('switch', {name: 'Group favorites first'})).not.toBeChecked();
});

test('of two Starts one wins, and the other host is taken to it', async ({openPhone, server}) => {
    const [ada, ben] = [await openPhone(), await server.createAccount('Ben')];
    const group = await setUpInNewGroup(ada, ben);
    await enterAllstonZip(ada);
    const {candidates} = await startSession(ben, group, {sort: 'name'});
    await ada.tap('Start');
    await expect(toast(ada, 'Ben already started a session')).toBeVisible();
    await expectOnTop(ada, candidates[0]);
});

test('a new session ends the one that it replaces', async ({openPhone, server}) => {
    const ada = await openPhone();
    const group = await formGroup(ada);
    await ada.screen.getByRole('button', {name: /^Lunch/}).click();
    const first = await startSession(ada, group);
    await ada.tap('End it and start a new one');
    await expectText(ada, "Starting ends the group's current session.");
    await start(ada, server);
    expect((await ada.api('listPastSessions', {groupId: group.id})).sessions).toMatchObject([{id: first.session.id}]);
});

test('offline, Setup says that it needs a connection, and keeps its choices', async ({openPhone, server}) => {
    const ada = await openPhone();
    await setUpInNewGroup(ada);
    await enterAllstonZip(ada);
    await ada.setAirplaneMode(true);
    await expect(ada.screen.getByText('Setup needs a connection')).toBeVisible();
    await expect(ada.button('Start')).toBeDisabled();
    await ada.tap('Narrow radius to 2.5 mi');

    await ada.setAirplaneMode(false);
    expect((await start(ada, server)).session.radiusKm).toBe(4);
});

test('a failed Start offers Retry, until the host changes something', async ({openPhone}) => {
    const ada = await openPhone();
    await setUpInNewGroup(ada);
    await enterAllstonZip(ada);
    await ada.page.route('**/sessions', route => route.fulfill({status: 502}));
    await ada.tap('Start');
    await expect(ada.button('Retry')).toBeVisible();
    await ada.tap('Narrow radius to 2.5 mi');
    await expect(ada.button('Retry')).toBeHidden();

    await ada.tap('Start');
    await expect(ada.button('Retry')).toBeVisible();
    await ada.page.unrouteAll();
    await ada.tap('Retry');
    await expect(topCard(ada)).toBeVisible();
});

test('a note that is too long stops Start, and Cancel asks before discarding it', async ({openPhone}) => {
    const ada = await openPhone();
    await setUpInNewGroup(ada);
    await enterAllstonZip(ada);
    await field(ada, 'Note').fill('🍜'.repeat(141));
    await ada.tap('Start');
    await expectText(ada, 'Use at most 140 characters.');
    await ada.tap('Cancel');
    await ada.tap('Discard');
    await expect(ada.button('Start session')).toBeVisible();
});
