import {sessionEventSchema} from '@noshnod/contract';
import fc from 'fast-check';
import {blankSessionState} from '../../../dev/support/blankSessionState';
import {eventsBetween, needsSnapshot} from '../../../server/src/factories/session/eventsBetween';
import {toSnapshot} from '../../../server/src/factories/session/snapshotReply';
import {applyCommand} from '../../../server/src/rules/session/applyCommand';
import {seatOf} from '../../../server/src/rules/session/SessionState';
import {applyEvent} from '../../../src/entities/session/applyEvent';

const USERS = ['ada', 'ben', 'cy', 'dee'];
const PLACES = ['pho', 'pizza', 'tacos'];

const user = fc.constantFrom(...USERS);
const place = fc.constantFrom(...PLACES);
const command = (weight, type, fields = {}) => ({weight, arbitrary: fc.record({type: fc.constant(type), ...fields})});
const steps = fc.array(
    fc.record({
        userId: user,
        pause: fc.constantFrom(1, 5000, 200_000),
        command: fc.oneof(
            command(30, 'swipe', {
                restaurantId: place,
                decision: fc.constantFrom('like', 'like', 'pass'),
                hide: fc.constant(false),
            }),
            command(10, 'undo'),
            command(4, 'chat.send', {text: fc.constant('Hi')}),
            command(8, 'drop', {userIds: fc.tuple(user)}),
            command(4, 'countAgain', {userIds: fc.tuple(user)}),
            command(6, 'add', {entrants: fc.tuple(fc.record({userId: user, hiddenIds: fc.subarray(PLACES)}))}),
            command(3, 'decide', {restaurantId: place}),
            ...['askToJoin', 'leave', 'takeOver'].map(type => command(2, type)),
            command(1, 'end'),
        ),
    }),
    {maxLength: 50, size: 'max'},
);

/** Every state of a random session, in order. */
const histories = fc.tuple(fc.boolean(), steps).map(([favoritesFirst, played]) => {
    const entrants = USERS.slice(0, 3).map(userId => ({userId, hiddenIds: []}));
    const start = {type: 'start', candidateIds: PLACES, entrants};
    const states = [applyCommand(blankSessionState('ada', favoritesFirst), start, {userId: 'ada', now: 0}).state];
    let now = 0;
    for (const [index, step] of played.entries()) {
        const swipeClientId = states.at(-1).ledgers.get(step.userId)?.swipes.at(-1)?.clientId ?? 'none';
        now += step.pause;
        states.push(
            applyCommand(
                states.at(-1),
                {...step.command, clientId: `c${index}`, swipeClientId},
                {userId: step.userId, now},
            ).state,
        );
    }
    return states;
});

const forAllHistories = check => fc.assert(fc.property(histories, fc.nat(6), check), {seed: 7, numRuns: 200});
const snapshotOf = (state, userId) => toSnapshot(state, userId, {setup: {}, messages: state.recentMessages});

test('an old snapshot plus the events since equals a fresh one, however many commits lie between', () => {
    const seenTypes = new Set();
    forAllHistories((states, skipped) => {
        states.slice(skipped + 1).forEach((after, index) => {
            const before = states[index];
            for (const userId of USERS.filter(id => seatOf(after, id) && !needsSnapshot(before, after, {userId: id}))) {
                const events = eventsBetween(before, after, {userId, blockedIds: new Set()});
                events.forEach(({type}) => seenTypes.add(type));
                expect(events.reduce(applyEvent, snapshotOf(before, userId))).toEqual(snapshotOf(after, userId));
            }
        });
    });
    expect(seenTypes).toEqual(new Set(sessionEventSchema.options.map(({shape}) => shape.type.value)));
});

test('an ended session never changes, and an active one has a participant for a host', () => {
    forAllHistories(states => {
        expect(new Set(states.filter(({status}) => status === 'ended')).size).toBeLessThanOrEqual(1);
        expect(states.filter(state => state.status === 'active' && !seatOf(state, state.hostId))).toEqual([]);
    });
});
