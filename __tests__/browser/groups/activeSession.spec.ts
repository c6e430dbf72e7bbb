import {waitMinutes} from '../deck/scene';
import {expect, formGroup, startSession, test} from '../support';
import {openGroup, text} from './steps';

test('an active session blocks Start and says when it began, until its host ends it', async ({openPhone}) => {
    const [ada, ben] = await Promise.all([openPhone({name: 'Ada'}), openPhone({name: 'Ben'})]);
    const group = await formGroup(ada, ben);
    await Promise.all([openGroup(ada), openGroup(ben)]);
    await startSession(ada, group, {mealType: 'dinner'});

    await expect(text(ben, 'Dinner near Allston, MA 02134')).toBeVisible();
    await expect(ben.screen.getByText(/^Began \w+ at \d+:\d\d [AP]M, hosted by Ada$/)).toBeVisible();
    await expect(ben.screen.getByRole('button', {name: /^(Start session|End )/})).toHaveCount(0);
    await ada.expectAccessible();

    await ada.tap('End session');
    await ada.tap('End it');
    await expect(ben.button('Start session')).toBeVisible();
    await expect(ben.screen.getByRole('button', {name: /No matches.*Allston/})).toBeVisible();
});

test('anyone who could take over can end the session and start a new one', async ({openPhone, server}) => {
    const ada = await server.createAccount('Ada');
    const ben = await openPhone({name: 'Ben'});
    const group = await formGroup(ada, ben);
    const {session} = await startSession(ada, group);
    await openGroup(ben);
    await expect(text(ben, 'A new session can start when this one ends.')).toBeVisible();

    await waitMinutes(server, 12);
    await ben.tap('End it and start a new one');
    await ben.tap('Start');
    await expect(ben.button('Like')).toBeVisible();
    expect((await ben.api('listPastSessions', {groupId: group.id})).sessions).toMatchObject([{id: session.id}]);
    expect((await ben.api('listGroups')).groups[0].latestSession).toMatchObject({status: 'active', hostId: ben.id});
});

test('a late member sees "Ask to join" and no deck until the host adds them', async ({openPhone}) => {
    const [ada, ben] = await Promise.all([openPhone({name: 'Ada'}), openPhone({name: 'Ben'})]);
    const group = await formGroup(ada);
    const {session} = await startSession(ada, group);
    await ben.api('joinGroup', {code: group.inviteCode});
    await Promise.all([openGroup(ada), openGroup(ben)]);
    await ben.tap('Ask to join');
    await expect(ben.screen.getByText('You asked to join.')).toBeVisible();
    await expect(ben.page.getByText('Resume')).toHaveCount(0);

    await expect(text(ada, 'Ben asked to join.')).toBeVisible();
    await ada.tap('Review');
    await expect(ada.title).toHaveText('People');
    await ada.api('addParticipants', {sessionId: session.id, userIds: [ben.id]});
    await ben.tap('Resume');
    await expect(ben.button('Like')).toBeVisible();
});
