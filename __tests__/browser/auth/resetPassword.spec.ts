import {expect, test} from '../support';
import {field} from './steps';

test("the operator's code sets a new password, and other phones say why they were signed out", async ({
    openPhone,
    server,
}) => {
    const account = await server.signUp('Ada');
    const oldPhone = await openPhone({account});
    const phone = await openPhone({signedOut: true});
    await field(phone, 'Email').fill(account.email);
    await phone.tap('Forgot password');
    await expect(phone.screen.getByText('Ask help@example.com for a one-time code.')).toBeVisible();
    await expect(field(phone, 'Email')).toHaveValue(account.email);
    await phone.expectAccessible();
    await phone.tap('Ask for a code');
    await expect.poll(phone.opened).toEqual([expect.stringMatching(/^mailto:help@example\.com\?/)]);

    await field(phone, 'One-time code').fill('AAAA-AAAA-AAAA-AAAA');
    await field(phone, 'New password').fill('battery staple');
    await phone.tap('Save and sign in');
    await expect(phone.screen.getByRole('alert')).toContainText('That code is wrong, used or expired.');

    await field(phone, 'One-time code').fill(await server.issueResetCode(account));
    await phone.tap('Save and sign in');
    await expect(phone.tab('Home')).toBeVisible();
    await expect(oldPhone.screen.getByText('You have been signed out.')).toBeVisible();
    const grant = await server.call('login', {email: account.email, password: 'battery staple'});
    expect(grant.user.id).toBe(account.id);
});
