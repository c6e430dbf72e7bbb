import {expectOnTop, expectText} from '../deck/scene';
import {expect, test} from '../support';
import {choose, enterAllstonZip, field, setUpInNewGroup, start} from './steps';

const DENIAL = 'Location is off for Noshnod';

test('Acceptance 3: ZIP setup', async ({openPhone, server}) => {
    const ada = await openPhone({locale: 'en-CA'});
    await setUpInNewGroup(ada);
    await enterAllstonZip(ada);
    await expectText(ada, 'Allston, MA 02134');
    await expectText(ada, '5 km');
    await ada.expectAccessible();

    const {session, candidates} = await start(ada, server);
    expect(session).toMatchObject({areaKind: 'zip', radiusKm: 5});
    expect(candidates).toHaveLength(60);
    expect(Math.max(...candidates.map(place => place.distanceKm))).toBeLessThanOrEqual(5);
    await expectOnTop(ada, candidates[0]);
    await expect(ada.screen.getByText('/ 60')).toBeVisible();
});

test('Acceptance 4: Location denied', async ({openPhone}) => {
    const ada = await openPhone();
    const locationChoice = ada.screen.getByRole('radio', {name: 'Current location'});
    await setUpInNewGroup(ada);
    await locationChoice.click();
    await ada.tap('Deny');
    await expect(ada.screen.getByText(DENIAL)).toBeVisible();
    await expect(locationChoice).toBeHidden();
    await ada.expectAccessible();

    await field(ada, 'City or area').fill('boston');
    await expect(ada.button('Boston, MA')).toBeVisible();
    await enterAllstonZip(ada);
    await expect(ada.button('Start')).toBeEnabled();
});

test("a permission granted in the phone's settings counts on return", async ({openPhone, server}) => {
    const ada = await openPhone({location: 'denied'});
    await setUpInNewGroup(ada);
    await choose(ada, 'Current location');
    await ada.tap('Open phone settings');
    await expect.poll(ada.opened).toHaveLength(1);
    await ada.setBackground(true);
    await ada.set({locationPermission: 'granted'});
    await ada.setBackground(false);

    await expect(ada.screen.getByText(DENIAL)).toBeHidden();
    await choose(ada, 'Current location');
    await expect(ada.screen.getByText('can work out where you are')).toBeVisible();
    const {session} = await start(ada, server);
    expect(session).toMatchObject({areaKind: 'location', centerLat: 42.354, centerLon: -71.134});
});

test('a fix that takes over 10 s shows "Couldn\'t get location", with Retry', async ({openPhone}) => {
    const ada = await openPhone({location: 'noFix'});
    await setUpInNewGroup(ada);
    await ada.page.clock.install();
    await choose(ada, 'Current location');
    await expectText(ada, 'Finding you…');
    await ada.page.clock.fastForward(10_000);
    await expect(ada.screen.getByText("Couldn't get location")).toBeVisible();

    await ada.set({position: {lat: 42.35, lon: -71.13}});
    await ada.tap('Retry');
    await expectText(ada, '60 places');
});

test('typed text never resolves silently: the host chooses, or is told that nothing fits', async ({openPhone}) => {
    const ada = await openPhone();
    await setUpInNewGroup(ada);
    await field(ada, 'City or area').fill('qqxxzz');
    await expect(ada.screen.getByText('No place has that name')).toBeVisible();
    await field(ada, 'City or area').fill('portland');
    await expect(ada.button('Portland, OR')).toBeVisible();
    await expect(ada.button('Start')).toBeDisabled();
    await ada.tap('Portland, ME');
    await expect(ada.button('Start')).toBeEnabled();

    await choose(ada, 'ZIP code');
    await field(ada, 'ZIP code').fill('00000');
    await expect(ada.screen.getByText("That isn't a US ZIP code")).toBeVisible();
    await expect(ada.button('Start')).toBeDisabled();
    await field(ada, 'ZIP code').fill('02134-1234');
    await expect(ada.button('Change area')).toBeVisible();
    await expectText(ada, 'Allston, MA 02134');
});

test('an area without data offers the nearest that has some', async ({openPhone}) => {
    const ada = await openPhone();
    await setUpInNewGroup(ada);
    await field(ada, 'City or area').fill('portland maine');
    await ada.tap('Portland, ME');
    await expect(ada.screen.getByText("doesn't cover this area")).toBeVisible();
    await ada.screen.getByRole('button', {name: /^Try .*, MA/}).click();
    await expect(ada.screen.getByText(/^[1-9]\d* places$/)).toBeVisible();
});
