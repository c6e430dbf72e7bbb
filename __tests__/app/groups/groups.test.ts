import {readInviteCode, webLink} from '@noshnod/contract';
import {activeSessionOf, describeLeaving, describeMembers, invitationText} from '../../../src/entities/groups/groups';
import {canTakeOver} from '../../../src/entities/session/absences';

const groupOf = (names, more = {}) => ({
    name: 'Lunch',
    inviteCode: 'ABC234',
    ownerId: names[0],
    members: names.map(name => ({id: name, displayName: name})),
    latestSession: null,
    ...more,
});

test('the latest session counts as active only until it ends', () => {
    expect(activeSessionOf(groupOf(['Ada']))).toBeNull();
    expect(activeSessionOf(groupOf(['Ada'], {latestSession: {status: 'ended'}}))).toBeNull();
    expect(activeSessionOf(groupOf(['Ada'], {latestSession: {status: 'active'}}))).toEqual({status: 'active'});
});

test.each([
    [['Ada'], 'Just you so far'],
    [['Ben', 'Ada'], 'You and Ben'],
    [['Ben', 'Cy', 'Ada', 'Dee', 'Eli'], 'You, Ben and 3 more'],
])('the members %j read as "%s"', (names, words) => {
    expect(describeMembers(groupOf(names), 'Ada')).toBe(words);
});

describe('before leaving', () => {
    test('the last member hears that the group will be deleted', () => {
        expect(describeLeaving(groupOf(['Ada']), 'Ada')).toContain('will be deleted');
    });

    test('only the owner hears who will inherit the group', () => {
        const group = groupOf(['Ada', 'Ben', 'Cy']);
        expect(describeLeaving(group, 'Ada')).toContain('Ben will become the owner.');
        expect(describeLeaving(group, 'Cy')).toBe("You'll lose access to its history.");
    });

    test('only a participant hears of the active session', () => {
        const group = groupOf(['Ada', 'Ben', 'Cy'], {
            latestSession: {status: 'active', participantIds: ['Ada', 'Ben']},
        });
        expect(describeLeaving(group, 'Ben')).toContain('active session');
        expect(describeLeaving(group, 'Cy')).not.toContain('active session');
    });
});

test.each(['Lunch', 'code is DINNER', '/join/DINNER'])('an invitation to "%s" gives its own code when pasted', name => {
    const link = webLink('https://noshnod.example', {kind: 'join', code: 'ABC234'});
    const text = invitationText(groupOf(['Ada'], {name}), link);
    expect(readInviteCode(text)).toBe('ABC234');
});

test('a participant other than the host can take over an active session from its deadline on', () => {
    const takeOverAt = '2027-01-07T12:10:00Z';
    const session = {status: 'active', hostId: 'Ada', takeOverAt};
    const deadline = Date.parse(takeOverAt);
    expect(canTakeOver({session}, 'Ben', deadline - 1)).toBe(false);
    expect(canTakeOver({session}, 'Ben', deadline)).toBe(true);
    expect(canTakeOver({session}, 'Ada', deadline)).toBe(false);
    expect(canTakeOver({session: {...session, status: 'ended'}}, 'Ben', deadline)).toBe(false);
});
