import {
    expectOnTop,
    expectText,
    gather,
    openSession,
    panelTab,
    showPeopleAsHost,
    swipeAs,
    waitMinutes,
} from '../deck/scene';
import {expect, test} from '../support';

test('a late member asks to join, and the host is told which matches that withdraws', async ({openPhone, server}) => {
    const ada = await openPhone({name: 'Ada'});
    const ben = await openPhone({name: 'Ben'});
    const {cards, sessionId, group} = await gather([ada]);
    await swipeAs(server, ada, sessionId, {like: [cards[0]]});
    await ben.api('joinGroup', {code: group.inviteCode});

    await openSession(ben, sessionId);
    await ben.tap('Ask to join');
    await expectText(ben, 'You asked to join');
    await expect(panelTab(ben, 'Chat')).toBeHidden();
    await ben.expectAccessible();

    await ada.screen.getByText('Ben asked to join').click();
    await expect(ada.page.getByText(`this withdraws 1 match: ${cards[0].name}`)).toBeVisible();
    await ada.tap('Add to session');

    await expectOnTop(ben, cards[0]);
    await expect(panelTab(ada, 'Matches')).toHaveAccessibleName('Matches');
});

test("a session's link is a dead end for someone outside its group", async ({openPhone, server}) => {
    const {sessionId} = await gather([await server.createAccount('Ada')]);
    const stranger = await openPhone({name: 'Zed'});

    await openSession(stranger, sessionId);

    await expectText(stranger, "This session isn't open to you");
    await expect(stranger.title).toHaveText('Session');
    await stranger.tap('Go to Home');
    await expect(stranger.title).toHaveText('Noshnod');
});

test('a drop never leaves fewer than two, and the dropped can be counted again', async ({openPhone, server}) => {
    const ada = await openPhone({name: 'Ada'});
    const ben = await openPhone({name: 'Ben'});
    await gather([ada, ben, await server.createAccount('Cy'), await server.createAccount('Dee')]);
    await showPeopleAsHost(ada);
    await expectText(ada, 'Waiting for Ben, Cy and Dee');
    await expect(ada.screen.getByRole('checkbox')).toHaveCount(0);

    await waitMinutes(server, 3);
    await expect(ada.button('Go on without 3 people')).toBeDisabled();
    await ada.screen.getByRole('checkbox', {name: 'Dee'}).click();
    await ada.tap('Go on without 2 people');
    await ada.tap('Go on');
    await expectText(ben, "Your swipes aren't being counted");

    await ada.tap('Count again: Ben');
    await expect(ben.screen.getByText("Your swipes aren't being counted")).toBeHidden();
    await expect(ada.button('Count again: Cy')).toBeVisible();
});
