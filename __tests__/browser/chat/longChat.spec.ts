import {openSession, showPanel} from '../deck/scene';
import {expect, test} from '../support';
import {bubbles, chatWithBen, send} from './steps';

async function openLongChat(phone, server, length) {
    const {ben, sessionId} = await chatWithBen(phone, server);
    await phone.quit();
    await Promise.all(Array.from({length}, (_, index) => ben.say(`Message ${index + 1}`)));
    await openSession(phone, sessionId);
    await showPanel(phone, /^Chat, .* unread/);
    await expect(phone.button(`Ben: Message ${length}`)).toBeInViewport();
    return ben;
}

async function scrollUpTo(phone, target) {
    await phone.page.mouse.move(200, 400);
    await expect(async () => {
        await phone.page.mouse.wheel(0, -300);
        await expect(target).toBeInViewport({timeout: 100});
    }).toPass({intervals: [0], timeout: 60_000});
}

test('a long chat opens at its end, and pages back to its start while drawing few rows', async ({
    openPhone,
    server,
}) => {
    const ada = await openPhone();
    await openLongChat(ada, server, 120);
    await scrollUpTo(ada, ada.button('Ben: Message 1'));
    await expect(bubbles(ada)).toContainText(['Message 1', 'Message 2', 'Message 3']);
    expect(await bubbles(ada).count()).toBeLessThan(50);
});

test('a reader keeps their place as messages arrive at either end, until they send one', async ({
    openPhone,
    server,
}) => {
    const ada = await openPhone();
    const ben = await openLongChat(ada, server, 100);
    await ada.setAirplaneMode(true);
    await scrollUpTo(ada, ada.screen.getByText("Can't reach Noshnod"));
    await ben.say('One more');
    await ada.setAirplaneMode(false);
    await expect(ada.screen.getByText('Offline')).toBeHidden();

    await ada.tap('Earlier messages');
    await expect(ada.button('Ben: Message 50')).toBeVisible();
    await expect(ada.button('Ben: Message 52')).toBeInViewport();
    await send(ada, 'Caught up');
    await expect(ada.button('You: Caught up')).toBeInViewport();
    await expect(ada.button('Ben: One more')).toBeInViewport();
});
