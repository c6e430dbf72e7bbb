import {expect, formGroup, startSession, test} from '../support';
import {expectOnTop, expectText, gather, placeRow, showPanel, swipeAs} from './scene';

test('the last card leads to the done state, from which Undo still works', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {cards, sessionId, group} = await gather([ada, await server.createAccount('Ben')]);
    await swipeAs(server, ada, sessionId, {pass: cards.slice(0, -1)});
    await expectText(ada, '60 / 60');

    await ada.tap('Pass');
    await expectText(ada, "You're done. Waiting for others");
    await ada.expectAccessible();
    await ada.tap('Undo');
    await expectOnTop(ada, cards[59]);
    await ada.tap('Like');

    await ada.tap('Remind them');
    await expect.poll(ada.shared).toEqual([expect.stringContaining(`${server.url}/open/${sessionId}`)]);
    expect((await ada.shared())[0]).not.toContain(group.inviteCode);
    await ada.tap('See matches');
    await expect(placeRow(ada, cards[59])).toContainText('Liked by 1 of 2');
});

test('an empty deck names the nearest covered area, and offers Edit to the host alone', async ({openPhone}) => {
    const ada = await openPhone({name: 'Ada'});
    const ben = await openPhone({name: 'Ben'});
    await gather([ada, ben], {areaKind: 'text', areaLabel: 'Bangor, ME', centerLat: 44.8, centerLon: -68.77});

    await expectText(ben, 'No restaurants found. Widen radius or filters');
    await expect(ben.screen.getByText(/around Bangor, ME yet\. The nearest .*, MA\. Ask Ada/)).toBeVisible();
    await expect(ben.button('Edit')).toBeHidden();
    await ada.expectAccessible();
    await ada.tap('Edit');
    await expect(ada.button('Save')).toBeVisible();
});

test('a deck emptied by hiding links to Settings', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {session, candidates} = await startSession(ada, await formGroup(ada));
    const earlier = await server.enter(ada.account, session.id);
    for (const {id} of candidates) {
        await earlier.pass(id, {hide: true});
    }

    await gather([ada]);
    await expectText(ada, "You've hidden every place here");
    await ada.tap('Hidden restaurants');

    await expect(ada.title).toHaveText('Hidden restaurants');
});

test('an ended session is read-only, and leads to rating its matches', async ({openPhone}) => {
    const ada = await openPhone();
    const {cards} = await gather([ada]);
    await ada.tap('Like');

    await ada.tap('Session options');
    await ada.tap('End session');
    await ada.tap('End it');

    await expectText(ada, 'This session has ended');
    await expect(placeRow(ada, cards[0])).toBeVisible();
    await expect(ada.screen.getByRole('button', {name: /Go here|Pick for us/})).toHaveCount(0);
    await showPanel(ada, 'Deck');
    await expectText(ada, 'Swiping is over');
    await expect(ada.button('Like')).toBeHidden();
    await ada.expectAccessible();
    await ada.screen.getByText('Rate places').click();
    await expect(ada.screen.getByRole('radio', {name: '5 stars'})).toBeVisible();
});
