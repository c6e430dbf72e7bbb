import {CENTER, insertRestaurants, northOf} from '../../support/restaurants';
import {formGroup, serverForFile} from '../../support/testServer';
import {openSession, SETUP} from '../../support/testSession';
import {DAY, idsOf, joinLater, reachMatch, startAgain} from './support';

const server = serverForFile();

beforeAll(() => insertRestaurants(server.db, [{name: 'Zest'}, {name: 'Miso'}, {name: 'Apple'}, {name: 'Zest'}]));

const groupOf = async account => (await account.call('listGroups')).groups[0];
const namesOf = places => places.map(({name}) => name);

describe('past sessions', () => {
    test('a session is listed once it has ended, with its date, area, matches and decision', async () => {
        const {ada, ben, group, snapshot, match, nearMatch} = await reachMatch(server);
        await ada.steer('decide', {restaurantId: nearMatch});
        expect(await ben.call('listPastSessions', {groupId: group.id})).toEqual({sessions: [], hasMore: false});

        await ada.steer('endSession');
        expect((await ben.call('listPastSessions', {groupId: group.id})).sessions).toMatchObject([
            {
                groupName: 'Lunch',
                areaLabel: SETUP.areaLabel,
                startedAt: snapshot.session.startedAt,
                participantIds: [ada.id, ben.id],
                matches: [{id: match, name: 'Zest'}],
                decision: {id: nearMatch},
            },
        ]);
    });

    test('they come newest first, 20 to a page', async () => {
        const ada = await server.signUp();
        const groupId = (await formGroup(ada)).id;
        const newestFirst = [];
        for (let count = 0; count < 22; count++) {
            server.clock.advance(1000);
            const {snapshot} = await ada.call('startSession', {groupId, ...SETUP, replaces: newestFirst[0]});
            newestFirst.unshift(snapshot.session.id);
        }
        const first = await ada.call('listPastSessions', {groupId});
        const second = await ada.call('listPastSessions', {groupId, before: first.sessions.at(-1).id});
        expect([first.sessions.length, first.hasMore, second.hasMore]).toEqual([20, true, false]);
        expect(idsOf([...first.sessions, ...second.sessions])).toEqual(newestFirst.slice(1));
    });

    test('removed members and strangers get nothing', async () => {
        const {ada, ben, group, sessionId} = await reachMatch(server);
        await ada.steer('endSession');
        await ada.call('removeMember', {groupId: group.id, userId: ben.id});
        for (const outsider of [ben, await server.signUp('Eve')]) {
            await expect(outsider.call('listPastSessions', {groupId: group.id})).rejects.toMatchObject({status: 404});
            await expect(outsider.call('getRecap', {sessionId})).rejects.toMatchObject({status: 404});
        }
    });
});

describe('a recap', () => {
    test('shows a participant the matches and near-matches, with distances', async () => {
        const {ada, ben, match, nearMatch} = await reachMatch(server);
        expect((await ben.steer('getRecap')).canRate).toBe(false);
        await ada.steer('endSession');
        expect(await ben.steer('getRecap')).toMatchObject({
            matches: [{id: match, distanceKm: expect.closeTo(0.01, 3)}],
            nearMatches: [{restaurant: {id: nearMatch}, likes: 1}],
            countedParticipants: 2,
            decision: null,
            canRate: true,
        });
    });

    test('never changes after the end, when a participant leaves the group', async () => {
        const {ada, ben, group} = await reachMatch(server);
        await ada.steer('endSession');
        const before = await ada.steer('getRecap');
        await ben.call('leaveGroup', {groupId: group.id});
        expect(await ada.steer('getRecap')).toEqual(before);
    });

    test('tells a member outside the session nothing of its center, distances or note, not even by its order', async () => {
        const {members, cards, group, sessionId} = await openSession(server, 2, {
            areaKind: 'location',
            note: 'Surprise party',
        });
        const [ada, ben] = members;
        await Promise.all([...cards.map(id => ada.like(id)), ben.like(cards[0]), ben.like(cards[2])]);
        await ada.steer('decide', {restaurantId: cards[0]});
        await ada.steer('endSession');
        const lou = await joinLater(server, group);

        const recap = await lou.call('getRecap', {sessionId});
        expect(recap).toMatchObject({
            matches: [
                {name: 'Apple', distanceKm: null},
                {name: 'Zest', distanceKm: null},
            ],
            nearMatches: [],
            decision: {name: 'Zest', distanceKm: null},
            canRate: false,
        });
        expect(namesOf(recap.session.matches)).toEqual(['Apple', 'Zest']);
        const everything = [recap, await groupOf(lou), await lou.call('listPastSessions', {groupId: group.id})];
        expect(JSON.stringify(everything)).not.toMatch(new RegExp(`Surprise|${CENTER.lat}\\b`));
        expect(namesOf((await ben.steer('getRecap')).matches)).toEqual(['Zest', 'Apple']);
    });

    test('still reads a restaurant that has left the dataset', async () => {
        const center = northOf(CENTER, 100);
        await insertRestaurants(server.db, [{name: 'Gone'}, {}], center);
        const {ada, match} = await reachMatch(server, {centerLat: center.lat});
        await ada.steer('endSession');
        await server.db.query('UPDATE restaurants SET retired = true WHERE id = $1', [match]);
        await ada.call('rate', {restaurantId: match, stars: 4});
        expect((await ada.steer('getRecap')).matches).toMatchObject([{name: 'Gone', avgRating: 4}]);
    });
});

describe("a group's last choices", () => {
    test('are those of its newest session, without the note and "Open at"', async () => {
        const ada = await server.signUp();
        const group = await formGroup(ada);
        expect(await groupOf(ada)).toMatchObject({latestSession: null, lastSetup: null});

        const {host} = await startAgain(server, ada, group);
        await host.steer('endSession');
        const choices = {radiusKm: 8, cuisines: ['thai'], sort: 'name', mealType: 'dinner', favoritesFirst: true};
        const {snapshot} = await startAgain(server, ada, group, {
            ...choices,
            note: 'Quick',
            openAt: server.clock.now().toISOString(),
        });
        const {latestSession, lastSetup} = await groupOf(ada);
        expect(latestSession).toMatchObject({id: snapshot.session.id, status: 'active'});
        expect(lastSetup).toMatchObject({...choices, areaKind: 'zip', area: {label: SETUP.areaLabel, ...CENTER}});
        expect([lastSetup.note, lastSetup.openAt]).toEqual([undefined, undefined]);
    });

    test("never hold a current location's coordinates", async () => {
        const {members} = await openSession(server, 1, {areaKind: 'location'});
        expect((await groupOf(members[0])).lastSetup).toMatchObject({areaKind: 'location', area: null});
    });
});

test('"Somewhere new" leaves out what this group chose in the last 30 days, with its other branches', async () => {
    const {ada, group, match} = await reachMatch(server);
    await ada.steer('decide', {restaurantId: match});
    await ada.steer('endSession');
    const deckOf = async (dealtGroup, somewhereNew) => {
        const {snapshot, host} = await startAgain(server, ada, dealtGroup, {somewhereNew});
        await host.steer('endSession');
        return namesOf(snapshot.candidates);
    };

    server.clock.advance(29 * DAY);
    expect(await deckOf(group, true)).toEqual(['Miso', 'Apple']);
    expect(await deckOf(group, false)).toContain('Zest');
    expect(await deckOf(await formGroup(ada), true)).toContain('Zest');
    server.clock.advance(2 * DAY);
    expect(await deckOf(group, true)).toContain('Zest');
});
