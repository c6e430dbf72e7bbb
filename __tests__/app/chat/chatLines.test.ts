import {chatLines, startsDay, startsRun} from '../../../src/entities/chat/chatLines';

const message = (senderId, time, clientId = 'one') => ({
    id: 1,
    senderId,
    clientId,
    text: 'Hi',
    sentAt: new Date(`2027-01-${time}`).toISOString(),
});
const unsent = {clientId: 'one', text: 'Hi', queuedAt: '2020-01-01T00:00:00Z', state: 'sending'};

test("unsent messages come after the server's, whatever the phone's clock says", () => {
    const lines = chatLines({userId: 'ada', messages: [message('ben', '08T12:00')], unsentMessages: [unsent]});
    expect(lines).toMatchObject([
        {senderId: 'ben', state: 'sent'},
        {senderId: 'ada', state: 'sending', id: null},
    ]);
    expect(lines[0].key).not.toBe(lines[1].key);
});

test('a message keeps its key when the server takes it', () => {
    const [before] = chatLines({userId: 'ada', messages: [], unsentMessages: [unsent]});
    const [after] = chatLines({userId: 'ada', messages: [message('ada', '08T12:00')], unsentMessages: []});
    expect(after.key).toBe(before.key);
});

test('a run ends with another sender, a pause of over five minutes, or midnight', () => {
    const first = message('ada', '08T12:00');
    expect(startsRun(first, undefined)).toBe(true);
    expect(startsRun(message('ada', '08T12:05'), first)).toBe(false);
    expect(startsRun(message('ada', '08T12:06'), first)).toBe(true);
    expect(startsRun(message('ben', '08T12:01'), first)).toBe(true);
    expect(startsRun(message('ada', '09T00:01'), message('ada', '08T23:59'))).toBe(true);
});

test("days change at the phone's midnight", () => {
    expect(startsDay(message('ada', '08T20:00'), message('ada', '08T18:00'))).toBe(false);
    expect(startsDay(message('ada', '09T00:01'), message('ada', '08T23:59'))).toBe(true);
});
