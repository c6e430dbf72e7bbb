import Refusal from '../../utils/Refusal';
import {seatOf, type Seat, type SessionState} from './SessionState';

// Outsiders get the same answer whether or not the session exists.
export const notInSession = (): Refusal => new Refusal('not_found', 'This session is gone, or you are not in it.');

export function requireSeat(state: SessionState, userId: string): Seat {
    const seat = seatOf(state, userId);
    if (!seat) {
        throw notInSession();
    }
    return seat;
}

export function requireActive(state: SessionState): void {
    if (state.status !== 'active') {
        throw new Refusal('session_ended', 'This session has ended.');
    }
}

export function requireActiveSeat(state: SessionState, userId: string): Seat {
    const seat = requireSeat(state, userId);
    requireActive(state);
    return seat;
}

export function requireHost(state: SessionState, userId: string): void {
    requireActiveSeat(state, userId);
    if (state.hostId !== userId) {
        throw new Refusal('forbidden', 'Only the host can do that.');
    }
}
