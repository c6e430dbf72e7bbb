import {expectText, gather, toast} from '../deck/scene';
import {field} from '../setup/steps';
import {expect, test} from '../support';

const expectSignedOut = phone => expect(field(phone, 'Email')).toBeVisible();
const storedKeys = phone => phone.page.evaluate(() => Object.keys(localStorage).join());

test('a new name shows in Settings once it is saved', async ({openPhone}) => {
    const ada = await openPhone();
    await ada.tab('Settings').click();
    await ada.tap('Edit profile');
    await field(ada, 'Your name').fill('Ada <L> 🍜');
    await ada.expectAccessible();
    await ada.tap('Save');
    await expect(ada.title).toHaveText('Settings');
    await expectText(ada, 'Ada <L> 🍜');
});

test('an account without a password is not offered to change it', async ({openPhone}) => {
    const ada = await openPhone();
    await ada.tab('Settings').click();
    await expect(ada.button('Delete my account')).toBeVisible();
    await expect(ada.button('Change password')).toBeHidden();
});

test('changing the password needs the current one, and signs other phones out', async ({openPhone, server}) => {
    const account = await server.signUp('Ada');
    const [ada, tablet] = [await openPhone({account}), await openPhone({account})];
    const type = (label, text) => ada.screen.getByLabel(label, {exact: true}).fill(text);
    await ada.tab('Settings').click();
    await ada.tap('Change password');
    await type('Current password', 'wrong horse');
    await type('New password', 'battery staple');
    await ada.tap('Change password');
    await expect(ada.screen.getByText('not your current password')).toBeVisible();
    await ada.expectAccessible();

    await type('Current password', account.password);
    await ada.tap('Change password');
    await expect(ada.title).toHaveText('Settings');
    await expectSignedOut(tablet);
    const grant = await server.call('login', {email: account.email, password: 'battery staple'});
    expect(grant.user.id).toBe(ada.id);
});

test('signing out asks first, warns of unsent work, and clears the phone', async ({openPhone}) => {
    const ada = await openPhone();
    await gather([ada]);
    await ada.setAirplaneMode(true);
    await ada.tap('Pass');
    await ada.tap('Back');
    await ada.tab('Settings').click();
    await ada.tap('Sign out');
    await expect(ada.page.getByText("You'll lose 1 unsent swipe or message")).toBeVisible();
    expect(await storedKeys(ada)).toContain(ada.id);
    await ada.tap('Sign out anyway');
    await expectSignedOut(ada);
    expect(await storedKeys(ada)).not.toContain(ada.id);
});

test('deleting the account says what stays, asks first, and clears every phone', async ({openPhone}) => {
    const ada = await openPhone();
    const tablet = await openPhone({account: ada.account});
    await ada.tab('Settings').click();
    await ada.tap('Delete my account');
    await expectText(ada, 'What stays');
    await ada.expectAccessible();
    await ada.tap('Delete my account');
    await ada.tap('Delete forever');
    await expect(toast(ada, 'Your account is deleted')).toBeVisible();
    for (const phone of [ada, tablet]) {
        await expectSignedOut(phone);
        expect(await storedKeys(phone)).not.toContain(ada.id);
    }
});
