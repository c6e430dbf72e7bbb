import {expect, formGroup, startSession, test} from '../browser/support';
import expectAccessible from '../browser/support/expectAccessible';

test.use({viewport: {width: 1440, height: 790}});
test.beforeEach(({page, server}) => page.goto(server.url));

function station(page, number) {
    const controls = page.getByRole('region', {name: `Phone ${number}`});
    const phone = controls.frameLocator('iframe');
    const press = name => controls.getByRole('button', {name}).click();
    return {
        controls,
        phone,
        press,
        screen: phone.locator('.screen:not([inert])'),
        toggle: name => controls.getByRole('switch', {name}),
        async signInAs(name) {
            await press(`Sign in as ${name}`);
            await expect(phone.getByRole('tab', {name: 'Home'})).toBeVisible();
        },
    };
}

test('two phones and their controls fit a laptop, and are accessible', async ({page}) => {
    for (const number of [1, 2]) {
        await expect(station(page, number).controls).toBeInViewport({ratio: 1});
        await expect(station(page, number).toggle('Airplane mode')).toBeVisible();
    }
    await expectAccessible(page);
});

test('each phone keeps its own account across a reload', async ({page}) => {
    const people = {Ada: station(page, 1), Ben: station(page, 2)};
    for (const [name, {signInAs}] of Object.entries(people)) {
        await signInAs(name);
    }
    await page.reload();
    for (const [name, {phone, screen}] of Object.entries(people)) {
        await phone.getByRole('tab', {name: 'Settings'}).click();
        await expect(screen.getByText(name, {exact: true})).toBeVisible();
    }
});

test('a phone can be added, and removing it erases it', async ({page}) => {
    const third = station(page, 3);
    await page.getByRole('button', {name: 'Add a phone'}).click();
    await third.signInAs('Cleo');
    await third.press('Remove Phone 3');
    await expect(third.controls).toBeHidden();
    expect(await page.evaluate(() => Object.keys(localStorage).filter(key => key.startsWith('phone/3/')))).toEqual([]);
});

test('airplane mode drops the socket, and lets nothing out after a restart', async ({page}) => {
    const {signInAs, toggle, press, screen} = station(page, 1);
    const [socket] = await Promise.all([page.waitForEvent('websocket'), signInAs('Ada')]);
    await toggle('Airplane mode').check();
    await expect.poll(() => socket.isClosed()).toBe(true);

    const escaped = [];
    page.on('websocket', opened => escaped.push(opened.url()));
    page.on('request', request => request.resourceType() === 'fetch' && escaped.push(request.url()));
    await Promise.all([page.waitForEvent('framenavigated'), press('Restart app')]);
    await expect(screen.getByText(/offline/i).first()).toBeVisible();
    expect(escaped).toEqual([]);

    await toggle('Airplane mode').uncheck();
    await expect(screen.getByText(/offline/i)).toHaveCount(0);
});

test('dark mode and the background switch reach the app', async ({page}) => {
    const {signInAs, toggle, phone, screen} = station(page, 1);
    await signInAs('Ada');
    await toggle('Dark mode').check();
    await expect(phone.locator('html')).toHaveCSS('color-scheme', 'dark');

    await toggle('In background').check();
    await expect(screen).toBeHidden();
    await phone.getByRole('button', {name: 'Open Noshnod'}).click();
    await expect(screen).toBeVisible();
    await expect(toggle('In background')).not.toBeChecked();
});

test('a shared link opens on the other phone, and a notification opens the app from a cold start', async ({
    page,
    server,
}) => {
    const [dara, ben] = [station(page, 1), station(page, 2)];
    const [granted] = await Promise.all([page.waitForResponse(/test-login/), dara.signInAs('Dara')]);
    const darasAccount = server.toAccount(await granted.json());
    const group = await formGroup(darasAccount);
    await ben.signInAs('Ben');

    await dara.screen.getByRole('button', {name: /^Lunch/}).click();
    await dara.phone.getByRole('button', {name: 'Allow', exact: true}).click();
    await dara.screen.getByRole('button', {name: 'Share', exact: true}).click();
    await dara.press('Open on Phone 2');
    await ben.screen.getByRole('button', {name: 'Join', exact: true}).click();
    await expect(ben.screen.getByRole('heading', {name: 'Lunch'})).toBeVisible();
    await ben.phone.getByRole('button', {name: 'Allow', exact: true}).click();

    await ben.toggle('In background').check();
    await startSession(darasAccount, group);
    await expect(dara.screen.getByRole('button', {name: 'Resume'})).toBeVisible();
    await expect(ben.controls.getByRole('button', {name: /Lunch/})).toBeVisible();
    await Promise.all([page.waitForEvent('framenavigated'), ben.press('Quit app')]);
    await ben.press(/Lunch/);
    await expect(ben.screen.getByRole('button', {name: 'Like', exact: true})).toBeVisible();
});
