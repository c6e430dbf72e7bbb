import {DateTime} from 'luxon';
import {expectOnTop, expectText, topCard} from '../deck/scene';
import {expect, test} from '../support';
import {choose, enterAllstonZip, field, filtersRow, picker, setUpInNewGroup, start} from './steps';

const BOSTON = 'America/New_York';
const chip = (phone, name) => phone.screen.getByRole('checkbox', {name, exact: true});

async function openFilters(phone) {
    await setUpInNewGroup(phone);
    await enterAllstonZip(phone);
    await filtersRow(phone).click();
}

test('Acceptance 9: Open-now filter', async ({openPhone, server}) => {
    const night = DateTime.now().setZone(BOSTON).plus({days: 1}).set({hour: 3}).startOf('hour').toMillis();
    const isClosed = ({schedule}) => schedule?.intervals.every(([from, until]) => night < from || night >= until);
    server.clock.set(new Date(night));
    const ada = await openPhone({timeZone: 'Asia/Tokyo'});
    await openFilters(ada);
    await choose(ada, 'Open now');

    const {session, candidates} = await start(ada, server);
    await expectOnTop(ada, candidates[0]);
    expect(candidates.filter(isClosed)).toEqual([]);
    const unfiltered = await ada.api('searchRestaurants', {
        lat: session.centerLat,
        lon: session.centerLon,
        radiusKm: 5,
    });
    expect(unfiltered.restaurants.some(isClosed)).toBe(true);
});

test('every choice reaches the session', async ({openPhone, server}) => {
    const ada = await openPhone({locale: 'en-CA', dark: true});
    await openFilters(ada);
    await ada.tap('Widen radius to 6 km');
    await ada.screen.getByRole('button', {name: /^All \d+ cuisines/}).click();
    await field(ada, 'Search cuisines').fill('mexcan');
    await chip(ada, /^Mexican, \d+ places/).click();
    await chip(ada, 'Vegetarian').click();
    await chip(ada, '$$').click();
    await picker(ada, 'Max distance').selectOption({label: '3 km'});
    await picker(ada, 'Minimum rating').selectOption({label: '4+ stars'});
    await ada.screen.getByRole('switch', {name: 'Somewhere new'}).click();
    await picker(ada, 'Meal type').selectOption({label: 'Dinner'});
    await picker(ada, 'Sort by').selectOption({label: 'Name'});
    await ada.screen.getByRole('switch', {name: 'Group favorites first'}).click();
    await field(ada, 'Note').fill(' <b>Outside</b> 🌮 ');
    await expect(filtersRow(ada)).toContainText('Mexican · Vegetarian · $$ · Within 3 km · 4+ stars · Somewhere new');
    await ada.expectAccessible();

    expect((await start(ada, server)).session).toMatchObject({
        radiusKm: 6,
        cuisines: ['mexican'],
        diets: ['vegetarian'],
        priceLevels: [2],
        maxDistanceKm: 3,
        minRating: 4,
        somewhereNew: true,
        mealType: 'dinner',
        sort: 'name',
        favoritesFirst: true,
        note: '<b>Outside</b> 🌮',
    });
});

test('"Open at" is on the area\'s clocks, and names their zone to a phone elsewhere', async ({openPhone, server}) => {
    const morning = DateTime.now().setZone(BOSTON).plus({days: 1}).set({hour: 10}).startOf('hour');
    server.clock.set(morning.toJSDate());
    const ada = await openPhone({timeZone: 'America/Los_Angeles'});
    await openFilters(ada);
    await choose(ada, 'Open now');
    await choose(ada, 'Open at');
    await expectText(ada, 'In New York time');
    await picker(ada, 'Time').selectOption({label: '7:30 PM today'});

    const {session} = await start(ada, server);
    expect(session).toMatchObject({openNow: false, openAt: morning.set({hour: 19, minute: 30}).toUTC().toISO()});
});

test('at zero, the count names the filter to blame, and one tap clears it', async ({openPhone}) => {
    const ada = await openPhone();
    await setUpInNewGroup(ada);
    // No test rates a place in Chicago.
    await field(ada, 'City or area').fill('chicago');
    await ada.tap('Chicago, IL');
    await filtersRow(ada).click();
    await expect(ada.screen.getByText('No place in range has a rating yet')).toBeVisible();
    await picker(ada, 'Minimum rating').selectOption({label: '3+ stars'});
    await expectText(ada, '0 places');
    await expectText(ada, 'The “Minimum rating” filter leaves no places.');
    await filtersRow(ada).click();
    await ada.tap('Clear it');
    await expectText(ada, '60 places');
});

test('"Clear filters" switches them all off', async ({openPhone}) => {
    const ada = await openPhone();
    await openFilters(ada);
    await chip(ada, 'Vegan').click();
    await choose(ada, 'Open at');
    await expect(filtersRow(ada)).toContainText('2 on');
    await ada.tap('Clear filters');
    await expect(chip(ada, 'Vegan')).not.toBeChecked();
    await expect(ada.screen.getByRole('radio', {name: 'Any time'})).toBeChecked();
});

test('Start at zero leads to the empty deck, whose Edit refills the same session', async ({openPhone, server}) => {
    const ada = await openPhone();
    await setUpInNewGroup(ada);
    await field(ada, 'City or area').fill('portland maine');
    await ada.tap('Portland, ME');
    await field(ada, 'Note').fill('Lobster?');
    const {session} = await start(ada, server);

    await ada.tap('Edit');
    await expect(ada.title).toHaveText('Edit session');
    await expect(field(ada, 'Note')).toHaveValue('Lobster?');
    await enterAllstonZip(ada);
    await ada.tap('Save');
    await expect(topCard(ada)).toBeVisible();
    expect((await ada.api('listGroups')).groups[0].latestSession.id).toBe(session.id);
});
