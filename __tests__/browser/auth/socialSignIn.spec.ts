import {expect, test} from '../support';

async function continueAs(phone, name) {
    await phone.tap('Continue with Local ID');
    await phone.page
        .frameLocator('iframe')
        .getByRole('button', {name: `Continue as ${name}`})
        .click();
}

test('social sign-in runs the code flow with PKCE and a nonce, and finds the same account again', async ({
    openPhone,
}) => {
    const phone = await openPhone({signedOut: true});
    const [authorization, exchange, signIn] = await Promise.all([
        phone.page.waitForRequest(/\/openid\/auth\?/),
        phone.page.waitForRequest(/\/openid\/token$/),
        phone.page.waitForRequest(/\/auth\/social$/),
        continueAs(phone, 'Sam'),
    ]);
    expect(Object.fromEntries(new URL(authorization.url()).searchParams)).toMatchObject({
        response_type: 'code',
        code_challenge_method: 'S256',
        nonce: signIn.postDataJSON().nonce,
    });
    expect(exchange.postDataJSON()).toHaveProperty('code_verifier');
    await phone.screen.getByRole('textbox', {name: 'Your name'}).fill('Samira');
    await phone.tap('Continue');
    await expect(phone.tab('Home')).toBeVisible();

    const secondPhone = await openPhone({signedOut: true});
    await continueAs(secondPhone, 'Sam');
    await secondPhone.tab('Settings').click();
    await expect(secondPhone.screen.getByText('Samira', {exact: true})).toBeVisible();
});

test('a social identity is never merged into an account by email', async ({openPhone, server}) => {
    const registered = await server.call('register', {email: 'tess@example.com', password: 'correct horse'});
    const phone = await openPhone({signedOut: true});
    const [reply] = await Promise.all([phone.page.waitForResponse(/\/auth\/social$/), continueAs(phone, 'Tess')]);
    const {user} = await reply.json();
    expect(user.id).not.toBe(registered.user.id);
    expect(user.hasPassword).toBe(false);
});

test("canceling on the provider's page returns to sign-in without an error", async ({openPhone}) => {
    const phone = await openPhone({signedOut: true});
    await phone.tap('Continue with Local ID');
    await phone.tap('Cancel');
    await expect(phone.button('Continue with Local ID')).toBeEnabled();
    await expect(phone.screen.getByRole('alert')).toHaveCount(0);
});
