import {
    deckSearchSchema,
    lastSetupSchema,
    limits,
    optionalText,
    sessionSetupSchema,
    type Area,
    type DeckSearch,
    type LastSetup,
    type Session,
    type SessionSetup,
} from '@noshnod/contract';
import type {z} from 'zod';

const FIRST_SETUP = {areaKind: 'text', area: null, radiusKm: 5};

/** The setup form's values. Its area is null until the host has seen which place it is. */
export const setupDraftSchema = lastSetupSchema.extend({
    openAt: deckSearchSchema.shape.openAt,
    note: optionalText(limits.noteLength),
});
export type SetupDraft = z.infer<typeof setupDraftSchema>;

export function newDraft(lastSetup: LastSetup | null): SetupDraft {
    return setupDraftSchema.parse({...(lastSetup ?? FIRST_SETUP), note: ''});
}

/** An "Open at" that has passed becomes "Open now". */
export function draftOfSession(session: Session, now: number): SetupDraft {
    const hasPassed = session.openAt !== null && Date.parse(session.openAt) < now;
    return setupDraftSchema.parse({
        ...session,
        ...(hasPassed && {openNow: true, openAt: null}),
        area: {label: session.areaLabel, lat: session.centerLat, lon: session.centerLon},
        note: session.note ?? '',
    });
}

export function searchOf(draft: SetupDraft, area: Area): DeckSearch {
    return deckSearchSchema.parse({...draft, centerLat: area.lat, centerLon: area.lon});
}

export function setupOf(draft: SetupDraft, area: Area): SessionSetup {
    return sessionSetupSchema.parse({
        ...draft,
        ...searchOf(draft, area),
        areaLabel: area.label,
        note: draft.note || null,
    });
}
