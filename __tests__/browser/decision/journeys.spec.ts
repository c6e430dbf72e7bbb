import {expectText, gather, panelTab, placeRow, showPanel, swipeAs, toast, topCard, waitMinutes} from '../deck/scene';
import {expect, test} from '../support';

async function expectDecision(phones, place) {
    for (const phone of phones) {
        await expect(phone.title).toHaveText("It's decided");
        await expect(phone.screen.getByRole('heading', {name: place.name})).toBeVisible();
    }
}

async function goTo(host, place) {
    await host.tap(`Go here: ${place.name}`);
    await host.tap("Let's go");
}

async function pickForUs(host, sessionId) {
    await host.tap('Pick for us');
    await host.tap('Pick one');
    await expect(host.title).toHaveText("It's decided");
    return (await host.api('getRecap', {sessionId})).decision;
}

test('six members with one absent reach one place', async ({openPhone, server}) => {
    test.slow();
    const phones = [];
    for (const name of ['Ada', 'Ben', 'Cy', 'Dee', 'Eli', 'Fay']) {
        phones.push(await openPhone({name}));
    }
    const present = phones.slice(0, 5);
    const [ada, fay] = [phones[0], phones[5]];
    const {cards} = await gather(phones);
    await fay.setBackground(true);
    await waitMinutes(server, 3);
    for (const phone of present) {
        await phone.tap('Like');
    }

    await showPanel(ada, 'Matches');
    await expect(placeRow(ada, cards[0])).toContainText('Liked by 5 of 6');
    await expect(ada.screen.getByRole('button', {name: /^Fay Not started/})).toBeVisible();
    await ada.tap('Go on without them');
    await ada.expectAccessible();
    await ada.tap('Go on without Fay');
    await expect(ada.page.getByText(/They may only be offline/)).toBeVisible();
    await ada.tap('Go on');
    await expect(ada.button('Count again: Fay')).toBeVisible();
    await ada.tap('Back');
    await expect(panelTab(ada, 'Matches, 1 so far')).toBeVisible();
    await goTo(ada, cards[0]);

    await expectDecision(present, cards[0]);
    await fay.setBackground(false);
    await expect(toast(fay, 'The group went on without you')).toBeVisible();
    await expectDecision([fay], cards[0]);
});

test('a group whose host is absent reaches one place', async ({openPhone, server}) => {
    const ada = await openPhone({name: 'Ada'});
    const ben = await openPhone({name: 'Ben'});
    const cy = await openPhone({name: 'Cy'});
    const {cards} = await gather([ada, ben, cy]);
    await ada.setBackground(true);
    await ben.tap('Like');
    await cy.tap('Like');
    await showPanel(ben, 'Matches');
    await expect(placeRow(ben, cards[0])).toContainText('Liked by 2 of 3');
    await expect(ben.screen.getByText('Take over as host')).toBeHidden();

    await waitMinutes(server, 11);
    await ben.screen.getByText('Take over as host').click();
    await ben.tap('Take over');
    await expect(toast(cy, 'Ben is the host now')).toBeVisible();
    await goTo(ben, cards[0]);

    await ada.tapNotification(cards[0].name);
    await expectDecision([ada, ben, cy], cards[0]);
    await ada.screen.getByRole('button', {name: /^Chat/}).click();
    await expect(ada.screen.getByRole('textbox', {name: 'Message'})).toBeVisible();
});

test('a group with no match at all reaches one place', async ({openPhone, server}) => {
    const ada = await openPhone({name: 'Ada'});
    const ben = await openPhone({name: 'Ben', dark: true});
    const cy = await server.createAccount('Cy');
    const {cards, sessionId} = await gather([ada, ben, cy]);
    for (const [someone, liked] of [
        [ada, cards[7]],
        [ben, cards[7]],
        [cy, cards[3]],
    ]) {
        await swipeAs(server, someone, sessionId, {like: [liked], pass: cards.filter(card => card !== liked)});
    }

    await ada.tap('See matches');
    await expectText(ada, /^No matches yet/);
    await ben.tap('People');
    await pickForUs(ada, sessionId);

    await expectDecision([ada, ben], cards[7]);
    await expectText(ben, 'Picked at random · Liked by 2 of 3');
    await ada.expectAccessible();
    await ben.expectAccessible();
    await ben.tap('Share');
    await expect.poll(ben.shared).toEqual([expect.stringContaining(cards[7].name)]);
    await ben.tap('Directions');
    await expect.poll(ben.opened).toEqual([expect.stringContaining(cards[7].lat.toFixed(6))]);
});

test('a group with five matches reaches one place, and the host can change it', async ({openPhone, server}) => {
    const ada = await openPhone({name: 'Ada'});
    const ben = await openPhone({name: 'Ben'});
    const {cards, sessionId} = await gather([ada, ben]);
    const matches = cards.slice(0, 5);
    await swipeAs(server, ada, sessionId, {like: matches});
    await swipeAs(server, ben, sessionId, {like: matches});
    await showPanel(ada, 'Matches, 5 so far');
    await topCard(ben).click();
    await expect(ben.title).toHaveText('Details');

    const drawn = await pickForUs(ada, sessionId);
    expect(matches.map(({id}) => id)).toContain(drawn.id);
    await expectDecision([ada, ben], drawn);

    await ben.tap('Back');
    await ben.tap('Back');
    await expect(ben.screen.getByText(`It's decided: ${drawn.name}`)).toBeVisible();
    await expect(ben.screen.getByRole('button', {name: /Go here|Pick for us/})).toHaveCount(0);

    const other = matches.find(({id}) => id !== drawn.id);
    await ada.tap('Change the decision');
    await placeRow(ada, other).click();
    await ada.tap('Go here');
    await ada.tap("Let's go");
    await expectDecision([ada, ben], other);
});
