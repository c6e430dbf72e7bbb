import {expect, formGroup, startSession, test} from '../support';
import {expectOnTop, expectText, gather, openSession, panelTab, storedSwipes, swipeAs, toast} from './scene';

const resume = phone => phone.screen.getByRole('button', {name: /Resume/}).click();

test('swipes made in airplane mode survive a restart, and match on reconnecting', async ({openPhone, server}) => {
    const ada = await openPhone();
    const ben = await server.createAccount('Ben');
    const {session, candidates: cards} = await startSession(ben, await formGroup(ben, ada));
    await resume(ada);
    await expectOnTop(ada, cards[0]);

    await ada.setAirplaneMode(true);
    await ada.tap('Pass');
    await ada.tap('Like');
    await ada.tap('Like');
    await swipeAs(server, ben, session.id, {like: cards.slice(0, 3)});
    await ada.restart();
    await resume(ada);
    await expectOnTop(ada, cards[3]);
    await ada.tap('Undo');
    await expectOnTop(ada, cards[2]);
    await expectText(ada, 'Offline · 4 items waiting');
    await ada.setAirplaneMode(false);

    await expect(toast(ada, /match/)).toBeVisible();
    await expect
        .poll(() => storedSwipes(server, ada, session.id))
        .toEqual([
            [cards[0].id, 'pass'],
            [cards[1].id, 'like'],
        ]);
    await expect(panelTab(ada, 'Matches, 1 so far')).toBeVisible();
});

test('Resume returns to the very card, even when favorites have changed since', async ({openPhone, server}) => {
    const ada = await openPhone();
    const ben = await server.createAccount('Ben');
    const {cards, sessionId} = await gather([ada, ben], {favoritesFirst: true});
    await ada.tap('Pass');
    await ada.tap('Pass');
    await expectOnTop(ada, cards[2]);

    await ada.quit();
    await swipeAs(server, ben, sessionId, {like: [cards[40]], pass: [cards[2]]});
    await ada.tap('Open Noshnod');
    await resume(ada);

    await expect(ada.screen.getByRole('button', {name: 'Ben Swiping'})).toBeVisible();
    await expectOnTop(ada, cards[2]);
    await expectText(ada, '3 / 60');
});

test('a session that the phone has never seen waits for a connection', async ({openPhone}) => {
    const ada = await openPhone();
    await ada.setAirplaneMode(true);
    const {session, candidates} = await startSession(ada, await formGroup(ada));

    await openSession(ada, session.id);
    await expectText(ada, "This session isn't on your phone yet");
    await ada.setAirplaneMode(false);

    await expectOnTop(ada, candidates[0]);
});
