import {expect, formGroup, startSession, test} from '../support';
import {createCoworkers, groupRow, memberCount, openGroup, shownCode, text} from './steps';

const storedOn = phone => phone.page.evaluate(() => JSON.stringify(window.localStorage));

test('only the owner renames and regenerates, and other phones show both at once', async ({openPhone}) => {
    const [ada, ben] = await Promise.all([openPhone({name: 'Ada'}), openPhone({name: 'Ben'})]);
    const group = await formGroup(ada, ben);
    await Promise.all([openGroup(ada), openGroup(ben)]);
    await expect(ben.button('Leave group')).toBeVisible();
    await expect(ben.button('Rename group').or(ben.button('Regenerate code'))).toHaveCount(0);

    await ada.tap('Rename group');
    await expect(ada.screen.getByLabel('Group name')).toHaveValue('Lunch');
    await ada.expectAccessible();
    await ada.screen.getByLabel('Group name').fill('Supper club');
    await ada.tap('Save');
    await expect(ada.title).toHaveText('Supper club');
    await expect(ben.title).toHaveText('Supper club');

    await ada.tap('Regenerate code');
    await ada.tap('Regenerate');
    await expect(shownCode(ada)).not.toHaveText(group.inviteCode);
    await expect(shownCode(ben)).toHaveText(await shownCode(ada).textContent());
});

test('a removed member loses the group and its cache, and Remove offers a new code', async ({openPhone}) => {
    const [ada, ben] = await Promise.all([openPhone({name: 'Ada'}), openPhone({name: 'Ben'})]);
    const group = await formGroup(ada, ben);
    const past = (await startSession(ada, group)).session;
    const active = (await startSession(ada, group, {replaces: past.id})).session;
    await Promise.all([openGroup(ada), openGroup(ben)]);
    await expect.poll(() => storedOn(ben)).toContain('listPastSessions');
    await expect.poll(() => storedOn(ben)).toContain(`sessions/${active.id}`);

    await ada.tap('Ben');
    await ada.tap('Remove from group');
    await expect(ada.button('Remove')).toBeVisible();
    await ada.expectAccessible();
    await ada.tap('Remove');
    await expect(text(ben, "You're no longer in this group")).toBeVisible();
    await expect.poll(() => storedOn(ben)).not.toMatch(new RegExp(`${group.inviteCode}|${active.areaLabel}`));
    await ben.tap('Go to Home');
    await expect(groupRow(ben)).toHaveCount(0);

    await ada.tap('Regenerate');
    await expect(shownCode(ada)).not.toHaveText(group.inviteCode);
    await expect(memberCount(ada)).toHaveText('1 member');
});

test('leaving asks first, and the longest-standing member becomes the owner', async ({openPhone, server}) => {
    const [ada, ben] = await Promise.all([openPhone({name: 'Ada'}), openPhone({name: 'Ben'})]);
    await formGroup(ada, ben, await server.createAccount('Cy'));
    await Promise.all([openGroup(ada), openGroup(ben)]);
    await ada.tap('Leave group');
    await expect(ada.page.getByText('Ben will become the owner.')).toBeVisible();
    await ada.tap('Leave');

    await expect(text(ada, 'No groups yet. Create one or join with a code.')).toBeVisible();
    await expect(memberCount(ben)).toHaveText('2 members');
    await expect(ben.button('Rename group')).toBeVisible();
});

test('leaving while offline says that it failed, and keeps the group', async ({openPhone}) => {
    const ada = await openPhone();
    await formGroup(ada);
    await openGroup(ada);
    await ada.setAirplaneMode(true);
    await ada.tap('Leave group');
    await ada.tap('Leave');
    await expect(ada.screen.getByRole('alert')).toContainText("Couldn't leave the group");
    await expect(shownCode(ada)).toBeVisible();
});

test("a member's menu offers friendship, Report and Block, but Remove only to the owner", async ({
    openPhone,
    server,
}) => {
    const [owner, ...coworkers] = await createCoworkers(server, 19);
    const ben = await openPhone({name: 'Ben', dark: true});
    await formGroup(owner, ben, ...coworkers);
    await openGroup(ben);
    await expect(text(ben, 'This group is full at 20 members.')).toBeVisible();
    await ben.tap('Show all members');
    await ben.expectAccessible();

    await ben.tap('Coworker 19');
    await expect(ben.page.getByRole('dialog').getByRole('button')).toHaveText([
        'Add friend',
        'Report',
        'Block',
        'Cancel',
    ]);
    await ben.tap('Add friend');
    await expect(text(ben, 'Friend request sent')).toBeVisible();
    expect((await coworkers.at(-1).call('listFriends')).incoming).toMatchObject([{id: ben.id}]);

    for (const action of ['Report', 'Block']) {
        await ben.tap('Coworker 19');
        await ben.tap(action);
        await expect(ben.title).toContainText(action);
        await ben.tap('Cancel');
    }
});
