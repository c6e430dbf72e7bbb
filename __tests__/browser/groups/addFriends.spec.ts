import {befriend} from '../../support/people';
import {expect, formGroup, test} from '../support';
import {createCoworkers, memberCount, openGroup, text} from './steps';

const checkbox = (phone, name) => phone.screen.getByRole('checkbox', {name});

test("Add friends puts an invitation on each friend's Home, and adds nobody who has not accepted", async ({
    openPhone,
    server,
}) => {
    const [ada, ben] = await Promise.all([openPhone({name: 'Ada'}), openPhone({name: 'Ben'})]);
    const [member, outsider] = await createCoworkers(server, 2);
    for (const friend of [ben.account, member, outsider]) {
        await befriend(ada.account, friend);
    }
    await formGroup(ada, member);
    await openGroup(ada);
    await ada.tap('Add friends');
    await expect(ada.button('Invite')).toBeDisabled();
    await checkbox(ada, 'Ben').check();
    await checkbox(ada, 'Coworker 2').check();
    await expect(checkbox(ada, 'Coworker 1')).toHaveCount(0);
    await ada.expectAccessible();
    await ada.tap('Invite 2 friends');
    await expect(text(ada, '2 invitations sent')).toBeVisible();

    await expect(text(ben, 'Invitation from Ada')).toBeVisible();
    await expect(memberCount(ada)).toHaveText('2 members');
    await ben.expectAccessible();
    await ben.tap('Join Lunch');
    await expect(ben.title).toHaveText('Lunch');
    await expect(memberCount(ada)).toHaveText('3 members');
    await ben.tap('Back');
    await expect(text(ben, 'Invitation from Ada')).toHaveCount(0);
});

test('no more friends can be invited than the group has room for', async ({openPhone, server}) => {
    const ada = await openPhone();
    const [first, second, ...members] = await createCoworkers(server, 20);
    await befriend(ada.account, first);
    await befriend(ada.account, second);
    await formGroup(...members, ada);
    await openGroup(ada);
    await ada.tap('Add friends');
    await checkbox(ada, 'Coworker 1').check();
    await checkbox(ada, 'Coworker 2').check();
    await expect(ada.screen.getByRole('alert')).toContainText('Pick 1 fewer.');
    await expect(ada.button('Invite 2 friends')).toBeDisabled();
    await checkbox(ada, 'Coworker 2').uncheck();
    await expect(ada.button('Invite 1 friend')).toBeEnabled();
});

test('without friends, Add friends offers the code and the search', async ({openPhone}) => {
    const ada = await openPhone();
    const {inviteCode} = await formGroup(ada);
    await openGroup(ada);
    await ada.tap('Add friends');
    await ada.tap('Find a friend');
    await expect(ada.title).toHaveText('Find friends');
    await ada.tap('Back');
    await ada.tap('Share invitation');
    await expect.poll(ada.shared).toEqual([expect.stringContaining(inviteCode)]);
});
