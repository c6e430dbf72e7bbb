import {friendSections, relationTo} from '../../../src/entities/friends';
import {initialsOf} from '../../../src/entities/initials';
import {supportLink} from '../../../src/entities/supportLink';

test('requests come before friends, and an empty section is left out', () => {
    const friendships = {friends: [{id: 'ben'}], incoming: [{id: 'cy'}], outgoing: []};
    expect(friendSections(friendships).map(({title}) => title)).toEqual(['Requests', 'Your friends']);
});

test('a relation follows from the list that holds the person', () => {
    const friendships = {friends: [{id: 'ben'}], incoming: [{id: 'cy'}], outgoing: [{id: 'dee'}]};
    expect(['ben', 'cy', 'dee', 'eli'].map(id => relationTo(friendships, id))).toEqual([
        'friend',
        'incoming',
        'outgoing',
        'none',
    ]);
});

test.each([
    ['ada', 'A'],
    [' Ada  King Lovelace ', 'AL'],
    ['émile Żak', 'ÉŻ'],
    ['Yuki 🍣', 'Y'],
    ['🇯🇵 Yuki', '🇯🇵'],
    ['👨‍👩‍👧 The Parks', '👨‍👩‍👧'],
    ['ليلى عبد الرحمن', 'ل'],
    ['山田 太郎', '山'],
    ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
    expect(initialsOf(name)).toBe(initials);
});

test.each([
    ['help@example.com', 'mailto:help@example.com?subject=Lost%20%26%20found'],
    ['https://example.com/help', 'https://example.com/help'],
    ['the front desk', null],
    ['file:///help', null],
])('the contact "%s" opens %s', (contact, link) => {
    expect(supportLink(contact, 'Lost & found')).toBe(link);
});
