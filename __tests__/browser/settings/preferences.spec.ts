import {expectOnTop, expectText, gather, openSession, toast} from '../deck/scene';
import {picker, setUpInNewGroup} from '../setup/steps';
import {expect, startSession, test} from '../support';

test('Acceptance 8: Hide', async ({openPhone}) => {
    const ada = await openPhone();
    const {group, sessionId, cards} = await gather([ada]);
    const startAgain = async replaces => {
        const snapshot = await startSession(ada, group, {replaces});
        await openSession(ada, snapshot.session.id);
        return snapshot;
    };
    await ada.tap('More');
    await ada.tap("Don't suggest again");
    await expect.poll(async () => (await ada.api('listHidden')).restaurants).toHaveLength(1);

    const second = await startAgain(sessionId);
    expect(second.hiddenIds).toEqual([cards[0].id]);
    await expect(ada.screen.getByText('/ 59')).toBeVisible();
    await expectOnTop(ada, cards[1]);

    await ada.tap('Back');
    await ada.tab('Settings').click();
    await ada.tap('Hidden restaurants');
    await expect(ada.button(`Restore ${cards[0].name}`)).toBeVisible();
    await ada.expectAccessible();
    await ada.tap(`Restore ${cards[0].name}`);
    await expectText(ada, 'Nothing hidden');
    await startAgain(second.session.id);
    await expectOnTop(ada, cards[0]);
});

test("units are the locale's until Settings chooses others", async ({openPhone}) => {
    const ada = await openPhone();
    await ada.tab('Settings').click();
    await expect(picker(ada, 'Units').getByRole('option', {selected: true})).toHaveText('Automatic (mi)');
    await ada.expectAccessible();
    await picker(ada, 'Units').selectOption({label: 'Kilometers'});
    await ada.tab('Home').click();
    await setUpInNewGroup(ada);
    await expectText(ada, '5 km');
});

test('a setting that cannot be saved says so, and goes back', async ({openPhone}) => {
    const ada = await openPhone();
    await ada.tab('Settings').click();
    await ada.setAirplaneMode(true);
    await ada.screen.getByRole('switch', {name: 'Notifications'}).click();
    await expect(toast(ada, "Couldn't save that setting")).toBeVisible();
    await expect(ada.screen.getByRole('switch', {name: 'Notifications'})).toBeChecked();
});

test('About leads to the privacy policy, the terms, the operator and the credits', async ({openPhone, server}) => {
    const ada = await openPhone();
    await ada.tab('Settings').click();
    await ada.tap('About, privacy and credits');
    for (const name of ['Privacy policy', 'Terms of use', 'Contact us', 'OpenStreetMap', 'GeoNames', 'Font Awesome']) {
        await ada.screen.getByRole('button', {name}).click();
    }
    await expect
        .poll(ada.opened)
        .toEqual([
            `${server.url}/privacy`,
            `${server.url}/terms`,
            'mailto:help@example.com?subject=Noshnod',
            'https://www.openstreetmap.org/copyright',
            'https://www.geonames.org',
            'https://fontawesome.com/license/free',
        ]);
    await ada.expectAccessible();
});
