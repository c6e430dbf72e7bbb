import {lastSetupSchema} from '@noshnod/contract';
import {draftOfSession, newDraft, searchOf, setupDraftSchema, setupOf} from '../../../src/entities/setup/SetupDraft';

const ALLSTON = {label: 'Allston, MA 02134', lat: 42.35, lon: -71.13};
const NOON = Date.parse('2027-01-08T17:00:00Z');

test("a group's first setup has 5 km, no area and no filter, with favorites first off", () => {
    expect(newDraft(null)).toMatchObject({
        area: null,
        radiusKm: 5,
        cuisines: [],
        openNow: false,
        favoritesFirst: false,
    });
});

test('the next setup has the last choices, but no note and no "Open at"', () => {
    const last = lastSetupSchema.parse({areaKind: 'zip', area: ALLSTON, radiusKm: 8, cuisines: ['thai'], sort: 'name'});
    expect(newDraft(last)).toEqual({...last, note: '', openAt: null});
});

test('a session that is edited and saved untouched keeps its setup', () => {
    const setup = setupOf({...newDraft(null), note: 'Outside?', openAt: '2027-01-09T00:00:00.000Z'}, ALLSTON);
    const draft = draftOfSession(setup, NOON);
    expect(setupOf(draft, draft.area)).toEqual(setup);
});

test('an "Open at" that has passed is edited as "Open now"', () => {
    const setup = setupOf({...newDraft(null), openAt: '2027-01-08T16:00:00.000Z'}, ALLSTON);
    expect(draftOfSession(setup, NOON)).toMatchObject({openNow: true, openAt: null});
});

test('an empty note is no note, and typing one does not change the search', () => {
    const draft = newDraft(null);
    expect(setupOf(draft, ALLSTON).note).toBeNull();
    expect(searchOf({...draft, note: 'x'.repeat(500)}, ALLSTON)).toEqual(searchOf(draft, ALLSTON));
});

test('a note holds 140 code points', () => {
    const accepts = note => setupDraftSchema.safeParse({...newDraft(null), note}).success;
    expect([accepts('🍜'.repeat(140)), accepts('🍜'.repeat(141))]).toEqual([true, false]);
});
