import {timings, type Participant} from '@noshnod/contract';
import {ledgerOf, type Ledger, type Seat, type SessionState, type SwipeRecord} from './SessionState';

export function progressOf(state: SessionState, seat: Seat): Participant['progress'] {
    const {swipes, undos} = ledgerOf(state, seat.userId);
    if (swipes.length - undos + seat.hiddenIds.length >= state.cards.length) {
        return 'done';
    }
    return swipes.length === 0 ? 'notStarted' : 'swiping';
}

export function droppableAt(state: SessionState, seat: Seat): number {
    const lastSwipeAt = ledgerOf(state, seat.userId).swipes.at(-1)?.createdAt ?? 0;
    return Math.max(seat.joinedAt, lastSwipeAt) + timings.droppableAfterMs;
}

export function takeOverAt(state: SessionState): number {
    return state.hostActiveAt + timings.takeOverAfterMs;
}

/** Undo goes one deep, and the next swipe arms it again. */
export function undoableSwipe({swipes}: Ledger): SwipeRecord | undefined {
    const latest = swipes.at(-1);
    return latest?.undoClientId === null ? latest : undefined;
}
