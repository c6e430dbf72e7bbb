import {insertRestaurants} from '../../support/restaurants';
import {serverForFile} from '../../support/testServer';
import {openSession} from '../../support/testSession';
import {idsOf, startAgain} from './support';

const server = serverForFile();

beforeEach(async () => {
    await server.db.query('UPDATE restaurants SET retired = true');
    await insertRestaurants(server.db, [{address: '1 Elm Street'}, {}, {}]);
});

const hiddenOf = async account => (await account.call('listHidden')).restaurants;

test('the hidden list is newest first, and keeps places that have left the dataset', async () => {
    const {members, cards} = await openSession(server);
    const [ada, ben] = members;
    await ada.pass(cards[0], {hide: true});
    server.clock.advance(1000);
    await ada.pass(cards[1], {hide: true});
    await server.db.query('UPDATE restaurants SET retired = true');
    expect(await hiddenOf(ada)).toMatchObject([
        {id: cards[1], address: null},
        {id: cards[0], address: '1 Elm Street'},
    ]);
    expect(await hiddenOf(ben)).toEqual([]);
});

test('Restore is for one account, tells its other phones, and can be repeated', async () => {
    const {members, cards} = await openSession(server);
    const [ada, ben] = members;
    await Promise.all(members.map(member => member.pass(cards[0], {hide: true})));
    const framesBefore = ada.socket.frames.length;
    await ada.call('restoreHidden', {restaurantId: cards[0]});
    await ada.socket.frame({type: 'account.changed'}, framesBefore);
    await ada.call('restoreHidden', {restaurantId: cards[0]});
    expect([idsOf(await hiddenOf(ada)), idsOf(await hiddenOf(ben))]).toEqual([[], [cards[0]]]);
});

test('Restore affects future sessions only', async () => {
    const {members, cards, group} = await openSession(server, 1);
    const [ada] = members;
    await ada.pass(cards[0], {hide: true});
    await ada.steer('endSession');

    const {snapshot, host} = await startAgain(server, ada, group);
    await ada.call('restoreHidden', {restaurantId: cards[0]});
    expect((await host.socket.subscribe(snapshot.session.id)).hiddenIds).toEqual([cards[0]]);
    await host.steer('endSession');
    expect((await startAgain(server, ada, group)).snapshot.hiddenIds).toEqual([]);
});
