import type {Ledger, SwipeRecord} from '../../rules/session/SessionState';

interface ChangedSwipe {
    position: number;
    swipe: SwipeRecord;
    isNew: boolean;
}

/** The swipes that one person has made or undone between two states, oldest first. */
export function changedSwipes(before: Ledger, after: Ledger): ChangedSwipe[] {
    const known = before.swipes.length;
    // Of the known swipes, only the last can have been undone since.
    const isLastUndone =
        after.undos > before.undos && after.swipes[known - 1]?.undoClientId !== before.swipes[known - 1]?.undoClientId;
    const first = isLastUndone ? known - 1 : known;
    return after.swipes
        .slice(first)
        .map((swipe, offset) => ({position: first + offset, swipe, isNew: first + offset >= known}));
}
