import {currentSessions, duePrompt} from '../../../src/entities/groups/home';
import {describeCompany, describeOuting, describeStart} from '../../../src/entities/groups/sessionSummaries';

// In the zone that the tests run in, as a phone would read them.
const at = (day, hour) => new Date(2027, 0, day, hour).toISOString();
const NOW = Date.parse(at(7, 20));

describe("Home's session cards", () => {
    const session = (id, more = {}) => ({
        id,
        participantIds: ['me'],
        startedAt: at(7, 12),
        endedAt: null,
        decision: null,
        ...more,
    });
    const shown = (...sessions) =>
        currentSessions(
            sessions.map(latestSession => ({latestSession})),
            'me',
            NOW,
        ).map(({id}) => id);

    test('are only for sessions that the user is in', () => {
        expect(shown(null, session('mine'), session('theirs', {participantIds: ['other']}))).toEqual(['mine']);
    });

    test('keep an ended session only for its decision, and only that day', () => {
        const undecided = session('undecided', {endedAt: at(7, 13)});
        const today = session('today', {endedAt: at(7, 0), decision: {}});
        const yesterday = session('yesterday', {endedAt: at(6, 23), decision: {}});
        expect(shown(undecided, today, yesterday)).toEqual(['today']);
    });

    test('put active sessions first, the newest on top', () => {
        const ended = session('ended', {startedAt: at(7, 18), endedAt: at(7, 19), decision: {}});
        expect(shown(ended, session('older'), session('newer', {startedAt: at(7, 15)}))).toEqual([
            'newer',
            'older',
            'ended',
        ]);
    });
});

test('Home asks for the latest rating that is due and not dismissed', () => {
    const prompts = [6, 7, 8].map(day => ({sessionId: `day ${day}`, askFrom: at(day, 0)}));
    expect(duePrompt(prompts, [], NOW).sessionId).toBe('day 7');
    expect(duePrompt(prompts, ['day 7'], NOW).sessionId).toBe('day 6');
    expect(duePrompt(prompts, ['day 6', 'day 7'], NOW)).toBeUndefined();
});

test('a session is described by its meal, its area and when it began', () => {
    expect(describeOuting({mealType: 'dinner', areaLabel: 'Allston'})).toBe('Dinner near Allston');
    expect(describeOuting({mealType: 'any', areaLabel: 'Allston'})).toBe('Near Allston');
    expect(describeStart({startedAt: at(7, 12)}, NOW)).toBe('Began today at 12:00 PM');
    expect(describeStart({startedAt: at(6, 9)}, NOW)).toBe('Began yesterday at 9:00 AM');
    expect(describeStart({startedAt: at(5, 19)}, NOW)).toBe('Began Tue, Jan 5 at 7:00 PM');
});

test('an invented place is marked "Sample" on Home too', () => {
    expect(describeCompany('Lunch', {isSample: true})).toBe('With Lunch · Sample');
    expect(describeCompany('Lunch', {isSample: false})).toBe('With Lunch');
});
