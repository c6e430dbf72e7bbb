import {decisionOfRelease, movedCards, stackedCards} from '../../../src/entities/session/cardStack';

test.each([
    ['a slow drag far to the right', 120, 0, 'like'],
    ['a slow drag far to the left', -120, 0, 'pass'],
    ['a short flick', 40, 900, 'like'],
    ['a short, slow drag', 60, 50, null],
    ['a twitch, however fast', -10, -3000, null],
    ['a card thrown back toward the middle', 140, -600, null],
    ['a card thrown back so hard that it would cross over', 140, -3000, null],
])('%s (%i points at %i a second) decides %s', (_gesture, offset, velocity, decision) => {
    expect(decisionOfRelease(offset, velocity)).toBe(decision);
});

test('a swipe keeps the order of the cards that are drawn, so none jumps over another', () => {
    const candidates = [...'abcdef'].map(id => ({id}));
    const after = (...decisions) =>
        stackedCards({
            candidates,
            cards: candidates.slice(decisions.length),
            swipes: decisions.map((decision, index) => ({restaurantId: candidates[index].id, decision})),
        }).map(({place, position}) => `${place.id} ${position}`);

    expect(after()).toEqual(['b beneath', 'a top']);
    expect(after('like')).toEqual(['c beneath', 'b top', 'a like']);
    expect(after('like', 'pass', 'like')).toEqual(['e beneath', 'd top', 'c like', 'b pass']);
});

test('a swipe first only moves the cards that are drawn, though the top card is never left out', () => {
    const stack = positions => Object.entries(positions).map(([id, position]) => ({place: {id}, position}));
    const drawn = stack({d: 'beneath', c: 'top', b: 'like', a: 'pass'});
    expect(movedCards(drawn, stack({e: 'beneath', d: 'top', c: 'pass', b: 'like'}))).toEqual(
        stack({d: 'top', c: 'pass', b: 'like', a: 'pass'}),
    );
    expect(movedCards(drawn, stack({f: 'beneath', e: 'top', d: 'like', c: 'pass'}))[0]).toEqual({
        place: {id: 'e'},
        position: 'top',
    });
    expect(movedCards(drawn, drawn)).toEqual(drawn);
});
