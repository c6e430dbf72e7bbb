import {expect, test} from '../support';
import {
    expectOnTop,
    expectText,
    gather,
    panelTab,
    placeRow,
    showPanel,
    storedSwipes,
    swipeAs,
    toast,
    topCard,
} from './scene';

const poseOf = card =>
    card.evaluate(element => {
        const {m41, m12} = new DOMMatrix(getComputedStyle(element).transform);
        return {x: Math.round(m41) || 0, isTilted: Math.abs(m12) > 0.01};
    });
const AT_REST = {x: 0, isTilted: false};

test('Acceptance 5: Match', async ({openPhone}) => {
    const ada = await openPhone({name: 'Ada'});
    const ben = await openPhone({name: 'Ben', dark: true});
    const {cards} = await gather([ada, ben], {mealType: 'dinner', note: 'A patio, please'});
    await expectText(ben, 'A patio, please');
    await expect(ben.screen.getByText(/^Dinner · Ends /)).toBeVisible();
    await ada.expectAccessible();
    await ben.expectAccessible();

    await ada.drag(topCard(ada), {x: 150}, async () => {
        await expect.poll(async () => (await poseOf(topCard(ada))).x).toBeGreaterThan(120);
        expect(await poseOf(topCard(ada))).toMatchObject({isTilted: true});
        await expect(topCard(ada).getByText('LIKE', {exact: true}).locator('..')).toHaveCSS('opacity', '1');
    });
    await expectText(ada, '2 / 60');
    await ben.tap('Like');

    await Promise.all([ada, ben].map(phone => expect(toast(phone, "It's a match!")).toContainText(cards[0].name)));
    for (const phone of [ada, ben]) {
        await showPanel(phone, 'Matches, 1 so far');
        await expectText(phone, 'Liked by everyone');
        await expect(placeRow(phone, cards[0])).toContainText('Sample');
        await phone.expectAccessible();
    }
});

test('Acceptance 6: Undo', async ({openPhone}) => {
    const ada = await openPhone({name: 'Ada'});
    const ben = await openPhone({name: 'Ben'});
    const {cards} = await gather([ada, ben]);
    await ben.tap('Like');
    await ada.tap('Like');
    await expect(panelTab(ada, 'Matches, 1 so far')).toBeVisible();
    await showPanel(ben, 'Matches, 1 so far');

    await ada.tap('Undo');

    await expectOnTop(ada, cards[0]);
    await expect.poll(() => poseOf(topCard(ada))).toEqual(AT_REST);
    await showPanel(ada, 'Matches');
    for (const phone of [ada, ben]) {
        await expectText(phone, /^No matches yet/);
        await expect(placeRow(phone, cards[0])).toContainText('Liked by 1 of 2');
    }
});

test('Acceptance 7: Undo limit', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {cards, sessionId} = await gather([ada, await server.createAccount('Ben')]);
    await expect(ada.button('Undo')).toBeDisabled();
    await ada.tap('Like');
    await ada.tap('Pass');

    await ada.tap('Undo');
    await expect(ada.button('Undo')).toBeDisabled();
    await ada.button('Undo').click({force: true});

    await expectOnTop(ada, cards[1]);
    await expectText(ada, '2 / 60');
    await expect.poll(() => storedSwipes(server, ada, sessionId)).toEqual([[cards[0].id, 'like']]);
});

test('twenty fast drags decide twenty cards, and none sticks', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {cards, sessionId} = await gather([ada, await server.createAccount('Ben')]);
    const decisions = cards.slice(0, 20).map((card, index) => [card.id, index % 3 ? 'pass' : 'like']);
    const {mouse} = ada.page;
    await topCard(ada).hover();

    for (const [, decision] of decisions) {
        await mouse.move(195, 420);
        await mouse.down();
        await mouse.move(decision === 'like' ? 385 : 5, 420, {steps: 4});
        await mouse.up();
    }

    await expect.poll(() => storedSwipes(server, ada, sessionId)).toEqual(decisions);
    await expectOnTop(ada, cards[20]);
    await expect.poll(() => poseOf(topCard(ada))).toEqual(AT_REST);
    await expect(ada.screen.getByTestId('like-card')).toHaveCSS('opacity', '0');
    await expect(ada.screen.getByTestId('pass-card')).toHaveCSS('opacity', '0');
});

test('a short drag springs back, and a tap opens the detail without deciding', async ({openPhone}) => {
    const ada = await openPhone();
    const {cards} = await gather([ada]);

    await ada.drag(topCard(ada), {x: 22}, () => expect.poll(() => poseOf(topCard(ada))).not.toEqual(AT_REST));
    await expect.poll(() => poseOf(topCard(ada))).toEqual(AT_REST);
    await expect(ada.title).toHaveText('Lunch');

    await topCard(ada).click();
    await expect(ada.screen.getByRole('heading', {name: cards[0].name})).toBeVisible();
    await ada.tap('Back');
    await expectText(ada, '1 / 60');
});

test('with reduced motion, a card follows the finger without tilting', async ({openPhone}) => {
    const ada = await openPhone({reducedMotion: true});
    const {cards} = await gather([ada]);

    await ada.drag(topCard(ada), {x: -150}, async () => {
        await expect.poll(async () => (await poseOf(topCard(ada))).x).toBeLessThan(-120);
        expect(await poseOf(topCard(ada))).toMatchObject({isTilted: false});
    });

    await expectOnTop(ada, cards[1]);
});

test("Don't suggest again passes and hides a place, and Undo takes back both", async ({openPhone, server}) => {
    const ada = await openPhone();
    const {cards, sessionId} = await gather([ada]);
    const hiddenIds = async () => (await ada.api('listHidden')).restaurants.map(({id}) => id);

    await ada.tap('More');
    await ada.tap("Don't suggest again");
    await expectOnTop(ada, cards[1]);
    await expect.poll(hiddenIds).toEqual([cards[0].id]);
    expect(await storedSwipes(server, ada, sessionId)).toEqual([[cards[0].id, 'pass']]);

    await ada.tap('Undo');
    await expectOnTop(ada, cards[0]);
    await expect.poll(hiddenIds).toEqual([]);
});

test('favorites move up, but never past the two cards in sight', async ({openPhone, server}) => {
    const ada = await openPhone();
    const ben = await server.createAccount('Ben');
    const {cards, sessionId} = await gather([ada, ben], {favoritesFirst: true});

    await swipeAs(server, ben, sessionId, {like: [cards[30]], pass: cards.filter(card => card !== cards[30])});
    await expectText(ada, 'Done');

    for (const card of [cards[0], cards[1], cards[30]]) {
        await expectOnTop(ada, card);
        await ada.tap('Pass');
    }
});
