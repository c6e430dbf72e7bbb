import {expect, test} from '../support';
import {createAccount, field, signIn} from './steps';

test('a guest sees only sign-in, with the version and the legal pages', async ({openPhone, server}) => {
    const phone = await openPhone({signedOut: true});
    await expect(phone.screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
    await expect(phone.button('Forgot password')).toBeVisible();
    await expect(phone.tab('Home')).toHaveCount(0);
    await phone.expectAccessible();

    await phone.screen.getByRole('link', {name: 'Terms'}).click();
    await phone.screen.getByRole('link', {name: 'Privacy'}).click();
    await expect.poll(phone.opened).toEqual([`${server.url}/terms`, `${server.url}/privacy`]);
});

test('providers and Forgot password are offered only when the server has them', async ({openPhone}) => {
    const phone = await openPhone({signedOut: true});
    await phone.page.route('**/config', route => route.abort());
    await phone.restart();
    await expect(phone.button('Check again')).toBeVisible();

    await phone.page.route('**/config', route => route.fulfill({json: {providers: [], supportContact: null}}));
    await Promise.all([phone.page.waitForResponse('**/config'), phone.tap('Check again')]);
    await expect(phone.screen.getByRole('button').filter({hasText: /\w/})).toHaveText(['Sign in', 'Create an account']);
});

test('mistakes are named beside their fields, and nothing typed is lost', async ({openPhone, server}) => {
    const account = await server.signUp('Ada');
    const phone = await openPhone({signedOut: true, dark: true});
    await signIn(phone, {email: 'ada', password: 'short'});
    await expect(phone.screen.getByText('Enter an email address like name@example.com.')).toBeVisible();
    await expect(phone.screen.getByText('Use at least 8 characters.')).toBeVisible();

    await signIn(phone, {email: ` ${account.email.toUpperCase()} `, password: 'wrong horse'});
    await expect(phone.screen.getByRole('alert')).toContainText('That email and password do not match.');
    await expect(phone.button('Retry')).toHaveCount(0);
    await phone.expectAccessible();

    await expect(field(phone, 'Password')).toHaveJSProperty('type', 'password');
    await phone.tap('Show password');
    await expect(field(phone, 'Password')).toHaveJSProperty('type', 'text');
    await field(phone, 'Password').fill(account.password);
    await field(phone, 'Password').press('Enter');
    await expect(phone.tab('Home')).toBeVisible();
});

test('someone whose email is taken can sign in without typing it again', async ({openPhone, server}) => {
    const phone = await openPhone({signedOut: true});
    await createAccount(phone, await server.signUp('Ada'));
    await expect(phone.screen.getByRole('alert')).toContainText('That email already has an account.');
    await phone.tap('I already have an account');
    await expect(phone.screen.getByRole('alert')).toHaveCount(0);
    await phone.tap('Sign in');
    await expect(phone.tab('Home')).toBeVisible();
});

test('a slow server gets a spinner, a timeout at 15 s and Retry', async ({openPhone, server}) => {
    const phone = await openPhone({signedOut: true});
    await phone.page.clock.install();
    await phone.page.route('**/auth/login', () => {});
    await Promise.all([phone.page.waitForRequest('**/auth/login'), signIn(phone, await server.signUp('Ada'))]);
    await expect(phone.button('Sign in')).toHaveAttribute('aria-busy', 'true');

    await phone.page.clock.fastForward(15_000);
    await expect(phone.screen.getByRole('alert')).toContainText('Noshnod is taking too long to answer.');
    await phone.page.route('**/auth/login', route => route.continue());
    await phone.tap('Retry');
    await expect(phone.tab('Home')).toBeVisible();
});
