import {plainImage} from '../../support/people';
import {openGroup} from '../groups/steps';
import {expect, formGroup, test} from '../support';
import {createAccount, field, introduce} from './steps';

async function pickPhoto(phone, button, buffer) {
    const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
    await chooser.setFiles({name: 'me.jpg', mimeType: 'image/jpeg', buffer});
    await expect(phone.button('Remove photo')).toBeVisible();
}

test('first entry asks for a name, and takes an optional photo', async ({openPhone}) => {
    const phone = await openPhone({name: null});
    await introduce(phone, '   ');
    await expect(phone.screen.getByText('Enter your name.')).toBeVisible();
    await phone.expectAccessible();

    await pickPhoto(phone, 'Add a photo', await plainImage().jpeg().toBuffer());
    await introduce(phone, ' Ada 🍜 ');
    await expect(phone.tab('Home')).toBeVisible();
    expect((await phone.api('getMe')).user).toMatchObject({displayName: 'Ada 🍜', photoUrl: expect.any(String)});
});

test('a refused photo keeps the user on the form, where it can be removed', async ({openPhone}) => {
    const phone = await openPhone({name: null});
    await pickPhoto(phone, 'Add a photo', Buffer.from('not a picture'));
    await introduce(phone, 'Ada');
    await expect(phone.screen.getByRole('alert')).toBeVisible();
    await expect(field(phone, 'Your name')).toHaveValue('Ada');

    await phone.tap('Remove photo');
    await phone.tap('Continue');
    await expect(phone.tab('Home')).toBeVisible();
    expect((await phone.api('getMe')).user).toMatchObject({displayName: 'Ada', photoUrl: null});
});

test('an account without a name is asked again after a restart, and can sign out', async ({openPhone}) => {
    const phone = await openPhone({name: null});
    await phone.restart();
    await phone.tap('Sign out');
    await expect(phone.button('Sign in')).toBeVisible();
});

test('a signed-out phone follows an invitation link, signs up across a restart, and ends in the group', async ({
    openPhone,
    server,
}) => {
    const group = await formGroup(await server.createAccount('Ada'));
    const phone = await openPhone({signedOut: true});
    await phone.quit();
    await phone.openLink(`${server.url}/join/${group.inviteCode}`);
    await expect(phone.screen.getByText("You're invited to a group.")).toBeVisible();

    await createAccount(phone);
    await expect(field(phone, 'Your name')).toBeVisible();
    await phone.restart();
    await introduce(phone, 'Ben');
    await expect(field(phone, 'Invite code')).toHaveValue(group.inviteCode);
    await phone.tap('Join');
    await expect(phone.title).toHaveText('Lunch');
    await expect(phone.screen.getByRole('heading', {name: '2 members'})).toBeVisible();
    await expect(phone.screen.getByText('Ben', {exact: true})).toBeVisible();

    await phone.restart();
    await openGroup(phone);
});
