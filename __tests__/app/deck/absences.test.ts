import {awaited, droppable} from '../../../src/entities/session/absences';
import {outsiders} from '../../../src/entities/session/roster';
import {describeAdding} from '../../../src/entities/session/sessionWords';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const seat = (userId, progress, more = {}) => ({
    userId,
    progress,
    dropped: false,
    droppableAt: '2027-01-07T12:00:00Z',
    ...more,
});
const idsOf = participants => participants.map(({userId}) => userId);

const view = {
    userId: 'ada',
    session: {status: 'active', hostId: 'ada', sort: 'name'},
    participants: [
        seat('ada', 'swiping'),
        seat('ben', 'done'),
        seat('cy', 'swiping', {droppableAt: '2027-01-07T12:00:01Z'}),
        seat('dee', 'notStarted'),
        seat('eli', 'notStarted', {dropped: true}),
    ],
    people: [{id: 'gus', displayName: 'Gus'}],
    joinRequestIds: ['gus'],
    candidates: [
        {id: 'b', name: 'Bistro'},
        {id: 'a', name: 'Arepa'},
    ],
    matches: [],
};

test('the group waits for the others who count and have not finished, slowest first', () => {
    expect(idsOf(awaited(view))).toEqual(['dee', 'cy']);
});

test('only the host of an active session is offered a drop, and only of those who have been quiet', () => {
    expect(idsOf(droppable(view, NOW))).toEqual(['dee']);
    expect(droppable({...view, userId: 'ben'}, NOW)).toEqual([]);
    expect(droppable({...view, session: {...view.session, status: 'ended'}}, NOW)).toEqual([]);
});

test('a pair is offered no drop', () => {
    expect(droppable({...view, participants: [seat('ada', 'done'), seat('dee', 'notStarted')]}, NOW)).toEqual([]);
});

test('late members who asked to join come first, and the dropped are not among them', () => {
    expect(outsiders(view, [{id: 'ada'}, {id: 'eli'}, {id: 'fay'}, {id: 'gus'}])).toEqual([{id: 'gus'}, {id: 'fay'}]);
});

test('adding a late member names every match that it withdraws', () => {
    expect(describeAdding(view, ['gus'])).toBe('A place will match only once Gus likes it too.');
    expect(describeAdding({...view, matches: [{restaurantId: 'b'}, {restaurantId: 'a'}]}, ['gus'])).toContain(
        'withdraws 2 matches: Arepa, Bistro.',
    );
});
