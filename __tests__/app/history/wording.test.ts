import {formatDay} from '../../../src/entities/dates';
import {describeOutcome} from '../../../src/entities/groups/pastSessions';

const [basil, taqueria] = ['Basil', 'Taqueria'].map(name => ({id: name, name, isSample: false}));

test.each([
    ['2027-03-15T23:59:00-04:00', 'Today'],
    ['2027-03-14T00:00:00-05:00', 'Yesterday'],
    ['2027-03-16T00:00:00-04:00', 'Tomorrow'],
    ['2027-03-13T23:59:00-05:00', 'Sat, Mar 13'],
    ['2026-12-31T23:00:00-05:00', 'Dec 31, 2026'],
])('on the day after clocks change, %s reads "%s"', (instant, expected) => {
    expect(formatDay(instant, Date.parse('2027-03-15T00:10:00-04:00'), 'America/New_York')).toBe(expected);
});

test('a past session is headed by its decision', () => {
    expect(describeOutcome({decision: taqueria, matches: [basil]})).toEqual({
        place: taqueria,
        headline: 'Taqueria',
        tally: 'Decided · 1 match',
    });
});

test('without one, it is headed by its matches', () => {
    expect(describeOutcome({decision: null, matches: [basil, taqueria]})).toMatchObject({
        headline: 'Basil, Taqueria',
        tally: '2 matches',
    });
    expect(describeOutcome({decision: null, matches: []})).toEqual({headline: 'No matches', tally: ''});
});

test('an invented place is marked as a sample', () => {
    expect(describeOutcome({decision: null, matches: [{...basil, isSample: true}]}).tally).toBe('1 match · Sample');
});
