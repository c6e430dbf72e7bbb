import {expectOnTop, panelTab} from '../deck/scene';
import {expect, formGroup, startSession, test} from '../support';

const kindsShown = phone => async () => (await phone.notifications()).map(({data}) => data.kind);
const notificationSwitch = phone => phone.screen.getByRole('switch', {name: 'Notifications'});

async function benStartsSession(server, phone) {
    const account = await server.createAccount('Ben');
    const {session, candidates} = await startSession(account, await formGroup(account, phone));
    return {ben: await server.enter(account, session.id), cards: candidates};
}

test("a session's start notifies, and a tap opens its deck from a cold start", async ({openPhone, server}) => {
    const ada = await openPhone();
    const {cards} = await benStartsSession(server, ada);
    await expect.poll(kindsShown(ada)).toEqual(['session']);
    await ada.quit();
    await ada.tapNotification();
    await expectOnTop(ada, cards[0]);
});

test('a match notifies, and a tap opens Matches', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {ben, cards} = await benStartsSession(server, ada);
    await ada.tapNotification();
    await ada.tap('Like');
    await ben.socket.event({type: 'totals.changed'});
    await ada.setBackground(true);
    await ben.like(cards[0].id);
    await ada.tapNotification(cards[0].name);
    await expect(panelTab(ada, 'Matches, 1')).toHaveAttribute('aria-selected', 'true');
});

test('chat notifies only in the background, and a tap opens it', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {ben} = await benStartsSession(server, ada);
    await ben.say('In front');
    await expect.poll(() => server.pushes.map(push => push.body)).toContain('In front');
    // Notifications come in order, so once this one shows, the message's has been dropped.
    await benStartsSession(server, ada);
    await expect.poll(kindsShown(ada)).toEqual(['session', 'session']);

    await ada.setBackground(true);
    await ben.say('Behind');
    await ada.tapNotification('Behind');
    await expect(ada.button('Ben: Behind')).toBeVisible();
});

test('nothing notifies while the switch in Settings is off', async ({openPhone, server}) => {
    const ada = await openPhone();
    const turn = async pushEnabled => {
        await notificationSwitch(ada).click();
        await expect.poll(() => ada.api('getMe')).toMatchObject({user: {pushEnabled}});
    };
    await ada.tab('Settings').click();
    await turn(false);
    const {ben} = await benStartsSession(server, ada);
    await turn(true);
    await ada.setBackground(true);
    await ben.say('Hello?');
    await expect.poll(kindsShown(ada)).toEqual(['chat']);
});

test("Settings explains the system's denial, until it is lifted", async ({openPhone}) => {
    const ada = await openPhone({notifications: 'denied'});
    const notice = ada.screen.getByText("This phone blocks Noshnod's notifications");
    await ada.tab('Settings').click();
    await expect(notice).toBeVisible();
    await ada.setBackground(true);
    await ada.set({notificationPermission: 'granted'});
    await ada.setBackground(false);
    await expect(notificationSwitch(ada)).toBeVisible();
    await expect(notice).toBeHidden();
});
