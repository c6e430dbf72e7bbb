import {readFileSync} from 'node:fs';
import path from 'node:path';
import mapValues from 'lodash/mapValues';
import {DataSource} from 'typeorm';
import createMemoryDevice from '../../dev/device/createMemoryDevice';
import MemoryPhone from '../../dev/device/MemoryPhone';
import AdjustableClock from '../../dev/standIns/AdjustableClock';
import {createThrowawayDatabase} from '../../dev/support/throwawayDatabase';
import {matchedPlaces} from '../../src/entities/session/outcome';
import {startTestServer} from '../support/testServer';
import {waitFor} from '../support/waitFor';

// The fixtures hold invented data, as that release wrote it. They are never written again: a later release that fails
// here needs a migration.
const readFixture = name => readFileSync(path.join(__dirname, 'fixtures/1.0.0', name), 'utf8');
const AN_HOUR_AFTER_WRITING = new Date('2027-01-07T18:00:00Z');

let database, server, phone;

beforeEach(async () => {
    database = await createThrowawayDatabase();
    const loader = await new DataSource({type: 'postgres', url: database.url}).initialize();
    await loader.query(readFixture('database.sql'));
    await loader.destroy();
    const clock = new AdjustableClock();
    clock.set(AN_HOUR_AFTER_WRITING);
    server = await startTestServer({beside: {database, clock}});
});

afterEach(async () => {
    await phone?.app.account.close();
    await server.stop();
    await database.drop();
});

test('a database written by 1.0.0 opens whole', async () => {
    expect((await server.db.driver.createSchemaBuilder().log()).upQueries).toEqual([]);
    const ada = server.toAccount(await server.call('login', {email: 'ada@example.com', password: 'correct horse'}));
    expect(ada.user).toMatchObject({displayName: 'Ada', units: 'km'});
    expect((await fetch(server.url + ada.user.photoUrl)).status).toBe(200);
    expect((await ada.call('listFriends')).friends).toMatchObject([{displayName: 'Ben'}, {displayName: 'Cy'}]);
    expect((await ada.call('listBlocks')).blocked).toMatchObject([{displayName: 'Dee'}]);
    expect((await ada.call('listInvitations')).invitations).toMatchObject([{groupName: 'Climbers 🧗'}]);
    expect((await ada.call('listHidden')).restaurants).toMatchObject([{name: 'Gray Gull Diner'}]);
    expect(await server.db.query('SELECT reason FROM reports')).toEqual([{reason: 'Spam'}]);

    const [group] = (await ada.call('listGroups')).groups;
    expect(group).toMatchObject({members: [{role: 'owner'}, {displayName: 'Ben'}], latestSession: {status: 'active'}});
    const [{id: sessionId}] = (await ada.call('listPastSessions', {groupId: group.id})).sessions;
    const pho = {name: 'Pho Lantern', avgRating: 5};
    expect(await ada.call('getRecap', {sessionId})).toMatchObject({matches: [pho], decision: pho});
    expect((await ada.call('listMessages', {sessionId})).messages).toMatchObject([{text: 'Pho it is 🍜'}]);
});

test("a phone's storage written by 1.0.0 opens whole offline, and its outbox is delivered", async () => {
    const memory = mapValues(JSON.parse(readFixture('phone.json')), entries => new Map(Object.entries(entries)));
    phone = new MemoryPhone(createMemoryDevice(server.url, memory));
    await phone.restart({airplaneMode: true});

    const queries = phone.scope.queries.client.getQueryCache().getAll();
    expect(
        queries
            .filter(({state}) => state.data)
            .map(({queryKey}) => queryKey[0])
            .sort(),
    ).toEqual([
        'getRecap',
        'listBlocks',
        'listFriends',
        'listGroups',
        'listHidden',
        'listInvitations',
        'listPastSessions',
        'listRatings',
    ]);
    const sessionId = phone.groups[0].latestSession.id;
    expect(phone.unanswered.map(({type}) => type)).toEqual(['swipe', 'undo', 'swipe', 'chat.send']);
    expect(phone.viewOf(sessionId)).toMatchObject({
        session: {note: 'Somewhere warm'},
        cards: [{name: 'Pizza Orbit'}],
        messages: [{text: 'Tacos today?'}],
        unsentMessages: [{text: 'On my way'}],
        lastReadMessageId: 1,
        messageDraft: 'Save me a',
    });

    phone.set({airplaneMode: false});
    await waitFor(() => expect(phone.outbox).toEqual([]));
    expect(matchedPlaces(phone.viewOf(sessionId))).toMatchObject([{name: 'Taco Tide'}]);
    expect(phone.viewOf(sessionId).messages).toMatchObject([{text: 'Tacos today?'}, {text: 'On my way'}]);
});
