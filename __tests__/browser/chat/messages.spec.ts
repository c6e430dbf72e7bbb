import {expectText, gather, openSession, panelTab, showPanel} from '../deck/scene';
import {expect, test} from '../support';
import {bubbles, chatWithBen, composer, send} from './steps';

test('Acceptance 10: Chat offline', async ({openPhone}) => {
    const [ada, ben] = [await openPhone(), await openPhone({name: 'Ben'})];
    const {sessionId} = await gather([ada, ben]);
    await showPanel(ada, 'Chat');
    await showPanel(ben, 'Chat');
    await ada.setAirplaneMode(true);
    await send(ada, 'On the train');
    await expectText(ada, 'sending');
    await ada.expectAccessible();

    await ada.restart();
    await openSession(ada, sessionId);
    await showPanel(ada, 'Chat');
    await expectText(ada, 'sending');
    await expect(composer(ada)).toHaveValue('');

    await ada.setAirplaneMode(false);
    await expect(ada.screen.getByText('sending')).toBeHidden();
    await send(ben, 'See you soon');
    await expect(bubbles(ada)).toHaveText(['On the train', 'See you soon']);
    await expect(bubbles(ben)).toHaveText(['On the train', 'See you soon']);
});

test('messages arrive live, oldest first, as typed, and a run is signed once', async ({openPhone, server}) => {
    const ada = await openPhone({dark: true});
    const {ben} = await chatWithBen(ada, server);
    await expectText(ada, 'No messages yet');
    const texts = ['<b>100%</b> "_" 🍜', 'مرحبا، أنا جائع'];
    for (const text of texts) {
        await ben.say(text);
    }
    await send(ada, '  Noodles!  ');
    await expect(bubbles(ada)).toHaveText([...texts, 'Noodles!']);
    await expect(ada.screen.getByText('Ben', {exact: true})).toHaveCount(1);
    await expect(ada.screen.getByText(/^\d+:\d\d\s[AP]M$/)).toHaveCount(2);
    await ada.expectAccessible();
});

test('messages count as unread until the chat is seen', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {ben} = await chatWithBen(ada, server);
    await showPanel(ada, 'Deck');
    await ben.say('Hungry?');
    await ben.say('I am');
    await showPanel(ada, 'Chat, 2 unread');
    await expect(bubbles(ada)).toHaveCount(2);
    await showPanel(ada, 'Deck');
    await expect(panelTab(ada, 'Chat')).toHaveAccessibleName('Chat');
});

test('a draft outlasts another panel and a restart', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {sessionId} = await chatWithBen(ada, server);
    await composer(ada).fill('What about');
    await showPanel(ada, 'Matches');
    await showPanel(ada, 'Chat');
    await expect(composer(ada)).toHaveValue('What about');

    await ada.restart();
    await openSession(ada, sessionId);
    await showPanel(ada, 'Chat');
    await expect(composer(ada)).toHaveValue('What about');
});

test('a message holds 1,000 code points, and a longer one is kept for editing', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {ben} = await chatWithBen(ada, server);
    await composer(ada).fill('   ');
    await expect(ada.button('Send')).toBeDisabled();
    await composer(ada).fill('🍜'.repeat(1001));
    await expectText(ada, '1001/1000');
    await expect(ada.button('Send')).toBeDisabled();

    await send(ada, '🍜'.repeat(1000));
    expect((await ben.socket.event({type: 'chat.message'})).message.text).toBe('🍜'.repeat(1000));
});

test('a message that comes after the end fails, and the chat is read-only', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {sessionId} = await chatWithBen(ada, server);
    await ada.setAirplaneMode(true);
    await send(ada, 'Wait for me');
    await ada.api('endSession', {sessionId});
    await ada.setAirplaneMode(false);
    await expectText(ada, 'Not sent');
    await expect(ada.screen.getByText('chat is read-only')).toBeVisible();
    await expect(composer(ada)).toBeHidden();
    await ada.expectAccessible();

    await ada.setAirplaneMode(true);
    await ada.tap('Retry');
    await expectText(ada, 'sending');
    await ada.setAirplaneMode(false);
    await ada.tap('Delete');
    await ada.tap('Delete message');
    await expectText(ada, 'No messages');
});
