import {expect, formGroup, test} from '../support';
import {createCoworkers, groupRow, memberCount, openGroup, shownCode, text} from './steps';

async function enterCode(phone, code) {
    await phone.screen.getByLabel('Invite code').fill(code);
    await phone.tap('Join');
}

test('Acceptance 1: Create group', async ({openPhone}) => {
    const ada = await openPhone({name: 'Ada'});
    await expect(text(ada, 'No groups yet. Create one or join with a code.')).toBeVisible();
    await ada.expectAccessible();
    await ada.tap('Create group');
    await ada.screen.getByLabel('Group name').fill('Lunch');
    await ada.expectAccessible();
    await ada.tap('Create');

    await expect(ada.title).toHaveText('Lunch');
    await expect(shownCode(ada)).toBeVisible();
    await expect(memberCount(ada)).toHaveText('1 member');
    await expect(text(ada, 'Ada')).toBeVisible();
    await expect(text(ada, 'Owner')).toBeVisible();
    await ada.expectAccessible();
    await ada.tap('Back');
    await expect(groupRow(ada)).toBeVisible();
});

test('Acceptance 2: Join by code', async ({openPhone}) => {
    const [ada, ben] = await Promise.all([openPhone({name: 'Ada'}), openPhone({name: 'Ben'})]);
    await formGroup(ada);
    await openGroup(ada);
    await ben.tap('Join group');
    await ben.expectAccessible();
    await enterCode(ben, (await shownCode(ada).textContent()).toLowerCase());

    for (const phone of [ada, ben]) {
        await expect(memberCount(phone)).toHaveText('2 members');
        await expect(text(phone, 'Ben')).toBeVisible();
    }
});

test('a name has 1 to 40 characters, is shown as typed, and is not lost without a question', async ({openPhone}) => {
    const ada = await openPhone();
    const name = ada.screen.getByLabel('Group name');
    await ada.tap('Create group');
    await ada.tap('Create');
    await expect(text(ada, 'Enter a name for the group.')).toBeVisible();
    await name.fill('🌮'.repeat(41));
    await expect(text(ada, 'Use at most 40 characters.')).toBeVisible();

    await name.fill('<b>غداء</b> 100% "🌮"');
    await ada.tap('Cancel');
    await ada.tap('Keep editing');
    await ada.tap('Create');
    await expect(ada.title).toHaveText('<b>غداء</b> 100% "🌮"');
});

test('Join says "Code not found" and "Group is full"', async ({openPhone, server}) => {
    const full = await formGroup(...(await createCoworkers(server, 20)));
    const ben = await openPhone({name: 'Ben'});
    await ben.tap('Join group');
    await enterCode(ben, 'ABC');
    await expect(ben.screen.getByText('A code has 6 letters and digits.')).toBeVisible();
    await enterCode(ben, 'ZZZZZZ');
    await expect(ben.screen.getByRole('alert')).toContainText('Code not found');
    await enterCode(ben, full.inviteCode);
    await expect(ben.screen.getByRole('alert')).toContainText('Group is full');
});

test('the code can be copied, shown as a QR code, and shared as text that pastes into Join', async ({
    openPhone,
    server,
}) => {
    const ada = await openPhone({name: 'Ada'});
    const {inviteCode} = await formGroup(ada);
    await openGroup(ada);
    await ada.tap('Copy');
    await expect.poll(ada.copied).toEqual([inviteCode]);
    await ada.tap('Show QR code');
    await expect(ada.screen.getByRole('img', {name: 'QR code of the invitation'})).toBeVisible();
    await ada.expectAccessible();
    await ada.tap('Share');
    await expect.poll(ada.shared).toEqual([expect.stringContaining(`${server.url}/join/${inviteCode}`)]);

    const ben = await openPhone({name: 'Ben'});
    await ben.tap('Join group');
    await ben.screen.getByLabel('Invite code').fill((await ada.shared())[0]);
    await expect(ben.screen.getByLabel('Invite code')).toHaveValue(inviteCode);
    await ben.tap('Join');
    await expect(ben.title).toHaveText('Lunch');
});

test('notifications are asked for on the first group, and not again after a denial', async ({openPhone}) => {
    const ada = await openPhone({notifications: 'undetermined'});
    await formGroup(ada);
    await groupRow(ada).click();
    await ada.tap('Deny');
    await ada.tap('Back');
    await openGroup(ada);
    await ada.tap('Copy');
    await expect(ada.button('Deny')).toHaveCount(0);
});
