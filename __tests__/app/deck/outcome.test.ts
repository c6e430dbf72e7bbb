import {nearMatches} from '../../../src/entities/session/outcome';
import {sessionNews} from '../../../src/entities/session/sessionNews';
import {describeEnd} from '../../../src/entities/session/sessionWords';
import {sessionId, snapshot} from '../standIns/samples';

const matched = {...snapshot, matches: [{restaurantId: 'node/2'}, {restaurantId: 'node/1'}]};

test("a near-match is liked by some but not all, most liked first and then in the host's order", () => {
    const participants = ['ada', 'ben', 'cy'].map(userId => ({userId, dropped: false}));
    const totals = [1, 0, 3, 2, 1].map((likes, index) => ({restaurantId: `node/${index + 1}`, likes})).reverse();
    const ranked = nearMatches({...snapshot, participants, totals});
    expect(ranked.map(({restaurant}) => restaurant.id)).toEqual(['node/4', 'node/1', 'node/5']);
});

test('matches that form together share one toast', () => {
    expect(sessionNews(snapshot, matched, 'ada')).toMatchObject([
        {title: '2 new matches!', body: 'Place 1 and Place 2'},
    ]);
});

test('a phone that comes back after the end hears only of that, and is led to the outcome', () => {
    const ended = {...matched, session: {...snapshot.session, status: 'ended', hostId: 'ada'}};
    expect(sessionNews(snapshot, ended, 'ada')).toMatchObject([
        {title: 'The session has ended', destination: {name: 'History/Show', params: {sessionId}}},
    ]);
    expect(sessionNews(ended, ended, 'ada')).toEqual([]);
});

test('an offline deck promises no end that has already passed', () => {
    const {endsAt} = snapshot.session;
    expect(describeEnd(endsAt, Date.parse(endsAt) - 1)).toMatch(/^Ends to/);
    expect(describeEnd(endsAt, Date.parse(endsAt))).toBe('May have ended');
});
