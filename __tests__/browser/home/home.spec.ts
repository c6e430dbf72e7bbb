import {befriend} from '../../support/people';
import {expectOnTop} from '../deck/scene';
import {groupRow, openGroup, shownCode, text} from '../groups/steps';
import {expect, formGroup, startSession, test} from '../support';

const resumeCard = phone => phone.screen.getByRole('button', {name: /Resume$/});

test('an active session gets a badge and a live Resume card, which returns to the very card', async ({
    openPhone,
    server,
}) => {
    const ada = await openPhone({name: 'Ada', dark: true});
    const host = await server.createAccount('Ben');
    const group = await formGroup(host, ada);
    await expect(groupRow(ada)).toContainText('You and Ben');
    const {session, candidates} = await startSession(host, group);
    await expect(groupRow(ada)).toContainText('Active session');

    await resumeCard(ada).click();
    await ada.tap('Like');
    await ada.tap('Back');
    const ben = await server.enter(host, session.id);
    await ben.like(candidates[0].id);
    await ben.say('Hungry yet?');
    await expect(resumeCard(ada)).toContainText(new RegExp(`1 of ${candidates.length} swiped.*1 unread.*1 match`));
    await ada.expectAccessible();
    await resumeCard(ada).getByText('Resume').click();
    await expectOnTop(ada, candidates[1]);

    await ada.tap('Back');
    await ben.steer('endSession');
    await expect(resumeCard(ada)).toHaveCount(0);
    await expect(groupRow(ada)).toContainText('You and Ben');
});

test('a repeat session takes three taps from Home to the first card', async ({openPhone}) => {
    const ada = await openPhone();
    const {session} = await startSession(ada, await formGroup(ada));
    await expect(resumeCard(ada)).toBeVisible();
    await ada.api('endSession', {sessionId: session.id});
    await expect(resumeCard(ada)).toHaveCount(0);

    await groupRow(ada).click();
    await ada.tap('Start session');
    await ada.tap('Start');
    await expect(ada.button('Like')).toBeVisible();
});

test('a cold start offline shows the cached screens, which catch up on reconnecting', async ({openPhone}) => {
    const ada = await openPhone();
    const group = await formGroup(ada);
    const {candidates} = await startSession(ada, group);
    await expect(resumeCard(ada)).toContainText('swiped');
    await ada.page.waitForFunction(() => JSON.stringify(window.localStorage).includes('participantIds'));

    await ada.setAirplaneMode(true);
    await ada.restart();
    await expect(ada.screen.getByRole('status')).toHaveText(/Offline/);
    await expect(resumeCard(ada)).toContainText(`0 of ${candidates.length} swiped`);
    await openGroup(ada);
    await expect(shownCode(ada)).toHaveText(group.inviteCode);

    await ada.api('renameGroup', {groupId: group.id, name: 'Brunch'});
    await ada.setAirplaneMode(false);
    await expect(ada.title).toHaveText('Brunch');
    await expect(ada.screen.getByRole('status')).toHaveCount(0);
});

test('a declined invitation goes away, and joins nothing', async ({openPhone, server}) => {
    const ada = await server.createAccount('Ada');
    const ben = await openPhone({name: 'Ben'});
    const group = await formGroup(ada);
    await befriend(ada, ben.account);
    await ada.call('inviteFriends', {groupId: group.id, userIds: [ben.id]});
    await ben.tap('Decline Lunch');
    await expect(text(ben, 'Invitation from Ada')).toHaveCount(0);
    expect(await ben.api('listGroups')).toEqual({groups: []});
});

test('a long press on a group offers its shortcuts', async ({openPhone}) => {
    const ada = await openPhone();
    await formGroup(ada);
    const items = ada.page.getByRole('dialog').getByRole('button');
    await ada.drag(groupRow(ada), {}, () =>
        expect(items).toHaveText(['Start session', 'Share invitation', 'Rename group', 'Leave group', 'Cancel']),
    );
    await ada.tap('Leave group');
    await expect(ada.page.getByText('the group and its history will be deleted')).toBeVisible();
    await ada.tap('Leave');
    await expect(text(ada, 'No groups yet. Create one or join with a code.')).toBeVisible();
});
