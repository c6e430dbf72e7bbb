import {expectText, toast} from '../deck/scene';
import {expect, test} from '../support';
import {bubbles, chatWithBen, send} from './steps';

test('a message can be copied and reported with taps alone', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {ben} = await chatWithBen(ada, server);
    await ben.say('Buy my coins');
    await ada.tap('Ben: Buy my coins');
    await ada.tap('Copy');
    await expect.poll(ada.copied).toEqual(['Buy my coins']);

    await ada.tap('Ben: Buy my coins');
    await ada.tap('Report');
    await ada.tap('Send report');
    await expectText(ada, 'Say what is wrong.');
    await ada.expectAccessible();
    await ada.screen.getByRole('textbox', {name: "What's wrong?"}).fill('Spam');
    await ada.tap('Send report');
    await expect(toast(ada, 'Report sent')).toBeVisible();
    const reports = await server.db.query('SELECT * FROM reports WHERE "reporterId" = $1', [ada.id]);
    expect(reports).toMatchObject([{reason: 'Spam', messageText: 'Buy my coins'}]);
});

test("blocking hides the person's messages, until it is undone in Settings", async ({openPhone, server}) => {
    const ada = await openPhone();
    const {ben} = await chatWithBen(ada, server);
    await ben.say('Boo');
    await send(ada, 'Stop');
    await ada.tap('Ben: Boo');
    await ada.tap('Block');
    await expect(ada.screen.getByText('they still see your name')).toBeVisible();
    await ada.expectAccessible();
    await ada.tap('Block');
    await ada.tap('Done');
    await expect(bubbles(ada)).toHaveText(['Stop']);

    const tablet = await openPhone({account: ada.account});
    await tablet.tab('Settings').click();
    await tablet.tap('Blocked people');
    await expect(tablet.button('Unblock Ben')).toBeVisible();
    await tablet.expectAccessible();
    await tablet.tap('Unblock Ben');
    await expectText(tablet, 'Nobody is blocked');
    await expect(bubbles(ada)).toHaveText(['Boo', 'Stop']);
});

test('Block offers Leave, and Remove to the owner of a shared group', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {ben} = await chatWithBen(ada, server);
    await ben.say('Boo');
    await ada.tap('Ben: Boo');
    await ada.tap('Block');
    await expect(ada.button('Leave Lunch')).toBeVisible();
    await ada.tap('Remove them from Lunch');
    await ada.tap('Remove');
    await ada.tap('Keep the code');
    await expect(ada.button('Leave Lunch')).toBeHidden();
    expect((await ben.call('listGroups')).groups).toEqual([]);
});
