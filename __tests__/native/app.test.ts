import {randomUUID} from 'node:crypto';
import {format} from 'node:util';
import {schemeLink} from '@noshnod/contract';
import {startChildServer} from './support/childServer';
import {coldStart} from './support/coldStart';

// With a cold cache, the first start waits for Babel to transform the whole app.
jest.setTimeout(300_000);

let server;
let phone;
let complaints;

async function createAccountWithSession() {
    const credentials = {email: `${randomUUID()}@example.com`, password: 'correct horse'};
    const {accessToken} = await server.call('register', credentials);
    const call = (name, input) => server.call(name, input, accessToken);
    await call('updateMe', {displayName: 'Ada'});
    const {group} = await call('createGroup', {name: 'Lunch'});
    const area = {areaKind: 'zip', areaLabel: '02134', centerLat: server.center.lat, centerLon: server.center.lon};
    const {snapshot} = await call('startSession', {groupId: group.id, ...area, radiusKm: 5});
    return {credentials, call, group, snapshot, groupId: group.id, sessionId: snapshot.session.id};
}

async function signIn({email, password}) {
    await phone.fill('Email', email);
    await phone.fill('Password', password);
    await phone.tap('Sign in');
}

async function startSignedIn() {
    const account = await createAccountWithSession();
    phone = coldStart(server.url);
    await signIn(account.credentials);
    await phone.see('Lunch');
    return account;
}

beforeAll(async () => {
    server = await startChildServer();
});
afterAll(() => server?.stop());

beforeEach(() => {
    complaints = [];
    for (const level of ['warn', 'error']) {
        jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
    }
});

afterEach(async () => {
    phone.quit();
    await phone.app.device.secureStorage.clear();
    expect(complaints).toEqual([]);
});

test('the app boots to sign-in, shows four tabs once signed in, and opens and cancels a modal', async () => {
    await startSignedIn();
    for (const [tab, screen] of [
        ['History', 'History/List'],
        ['Friends', 'Friends/List'],
        ['Settings', 'Settings/Show'],
        ['Home', 'Home/Show'],
    ]) {
        await phone.tap(tab);
        await phone.reach(screen);
    }
    await phone.tap('Create group');
    await phone.reach('Groups/New');
    await phone.tap(/^Cancel$/i);
    await phone.reach('Home/Show');
});

test('a card dragged to the right is liked, and in a group of one its match is shown and announced', async () => {
    const {snapshot} = await startSignedIn();
    await phone.tap('Resume');
    await phone.see('1 / 5');
    const {GestureDetector, State} = require('react-native-gesture-handler');
    const {fireGestureHandler} = require('react-native-gesture-handler/jest-utils');
    const [drag] = phone.front().getByTestId('top-card', {includeHiddenElements: true}).findByType(GestureDetector)
        .props.gesture.gestures;
    fireGestureHandler(drag, [
        {state: State.BEGAN, translationX: 0},
        {state: State.ACTIVE, translationX: 20},
        {translationX: 400},
        {state: State.END, translationX: 400, velocityX: 500},
    ]);
    await phone.see('2 / 5');
    await phone.see(/It's a match/);
    await phone.tap('Matches');
    await phone.see(snapshot.candidates[0].name);

    await phone.app.device.navigator.openInTab('Home', []);
    await phone.reach('Home/Show');
    const announced = require('react-native').AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(announced.filter(text => text.includes('match!'))).toEqual([`It's a match! ${snapshot.candidates[0].name}`]);
});

test('a screen reader hears each card, and can like it without a gesture', async () => {
    const [first, second] = (await startSignedIn()).snapshot.candidates;
    await phone.tap('Resume');
    await phone.see('1 / 5');
    const stack = phone.front().getByLabelText(new RegExp(`^${first.name}\\. `));
    require('@testing-library/react-native').fireEvent(stack, 'accessibilityAction', {
        nativeEvent: {actionName: 'like'},
    });
    await phone.see(/It's a match/);
    const {announceForAccessibility} = require('react-native').AccessibilityInfo;
    expect(announceForAccessibility).toHaveBeenCalledWith(expect.stringContaining(`${second.name}. Restaurant.`));
});

test("a switch has a label that a phone's screen reader reads", async () => {
    await startSignedIn();
    await phone.tap('Settings');
    await phone.see('Notifications');
    expect(phone.front().getByLabelText('Notifications').props.accessibilityLabel).toBe('Notifications');
});

test('every screen opens without an error or a warning', async () => {
    const {call, groupId, sessionId, snapshot} = await startSignedIn();
    const [restaurant] = snapshot.candidates;
    const params = {groupId, sessionId, restaurant, person: {id: randomUUID(), displayName: 'Ben', photoUrl: null}};
    const {navigator, crashReports} = phone.app.device;
    const {client} = phone.app.account.state.getState().scope.queries;
    const report = jest.spyOn(crashReports, 'report');
    const open = async (name, extra = {}) => {
        await navigator.openInTab('Home', [{name, params: {...params, ...extra}}]);
        await phone.reach(name);
        await phone.waitFor(() => expect(client.isFetching()).toBe(0));
    };

    const {screens} = require('../../src/screens');
    for (const name of Object.keys(screens)) {
        await open(name);
    }
    await open('Sessions/Show', {panel: 'matches'});
    await open('Sessions/Show', {panel: 'chat'});
    await call('endSession', {sessionId});
    await open('History/Show');
    await open('History/Group');
    await phone.see(/02134/);
    expect(report).not.toHaveBeenCalled();
});

test('a screen that crashes is reported, and offers a way back', async () => {
    await startSignedIn();
    const {navigator, crashReports} = phone.app.device;
    const report = jest.spyOn(crashReports, 'report');
    await navigator.openInTab('Home', [{name: 'Restaurants/Show', params: {}}]);
    await phone.tap('Go to Home');
    await phone.reach('Home/Show');
    expect(report).toHaveBeenCalled();
    // React logs each error that a boundary catches.
    complaints = [];
});

test('an invitation that launches the app waits for sign-in, then opens Join with its code', async () => {
    const {credentials, group} = await createAccountWithSession();
    phone = coldStart(server.url);
    const [, sendLink] = require('react-native').Linking.addEventListener.mock.lastCall;
    sendLink({url: schemeLink({kind: 'join', code: group.inviteCode})});
    await signIn(credentials);
    await phone.reach('Groups/Join');
    await phone.waitFor(() => expect(phone.front().getByDisplayValue(group.inviteCode)).toBeTruthy());
});

test('a notification that launches the app opens its chat, with no new sign-in', async () => {
    const {groupId, sessionId} = await startSignedIn();
    phone.quit();
    phone = coldStart(server.url, {tappedNotification: {id: 'first', data: {kind: 'chat', groupId, sessionId}}});
    await phone.reach('Sessions/Show');
    expect(phone.app.device.navigator.visible.getState().params).toEqual({sessionId, panel: 'chat'});
    await phone.fill('Message', 'On my way');
});
