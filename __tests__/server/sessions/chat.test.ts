import {limits} from '@noshnod/contract';
import {insertRestaurants} from '../../support/restaurants';
import {serverForFile} from '../../support/testServer';
import {openSession} from '../../support/testSession';
import {waitFor} from '../../support/waitFor';

const server = serverForFile();
beforeAll(() => insertRestaurants(server.db, 2));

const textsOf = ({messages}) => messages.map(({text}) => text);

test('messages are trimmed, kept as typed, and measured in code points', async () => {
    const {
        members: [ada, ben],
    } = await openSession(server);
    const texts = ['🍜'.repeat(limits.messageLength), `<b>50%_off</b> "it's" \\u0000 שלום\n{}`];
    await Promise.all(texts.map(text => ada.say(`  ${text}\n`)));
    expect(await ada.say(`${texts[0]}!`)).toMatchObject({error: {code: 'invalid_input'}});
    await waitFor(() => expect(textsOf(ben.socket.state)).toEqual(texts));
    expect(textsOf(await ben.steer('listMessages'))).toEqual(texts);
});

test('a long flush keeps its order, and older messages come a page at a time', async () => {
    const {
        members: [ada, ben],
        sessionId,
    } = await openSession(server);
    const texts = Array.from({length: 230}, (_, index) => `Message ${index}`);
    texts.forEach((text, index) => ada.socket.send({type: 'chat.send', sessionId, clientId: `m${index}`, text}));
    await waitFor(() => expect(textsOf(ben.socket.state).slice(-50)).toEqual(texts.slice(-50)));

    let page = await ben.socket.subscribe(sessionId);
    const read = textsOf(page);
    expect(read).toHaveLength(limits.messagesPerPage);
    while (page.hasOlderMessages) {
        page = await ben.steer('listMessages', {before: page.messages[0].id});
        read.unshift(...textsOf(page));
    }
    expect(read).toEqual(texts);
});

test("a blocked person's messages and note are kept from the blocker, live too", async () => {
    const {
        members: [ada, ben],
        sessionId,
    } = await openSession(server, 2, {note: 'From Ada'});
    await ben.call('block', {userId: ada.id});
    await ben.socket.frame({type: 'account.changed'});
    await ada.say('From Ada');
    await ben.say('From Ben');
    expect(textsOf(ben.socket.state)).toEqual(['From Ben']);
    expect(await ben.socket.subscribe(sessionId)).toMatchObject({
        session: {note: null},
        messages: [{text: 'From Ben'}],
    });
    expect(textsOf(await ada.steer('listMessages'))).toEqual(['From Ada', 'From Ben']);
});
