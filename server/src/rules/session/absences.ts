import Refusal from '../../utils/Refusal';
import type {CommandOf, Origin} from './Command';
import {requireActiveSeat, requireHost} from './guards';
import {seatOf, type Seat, type SessionState} from './SessionState';
import {droppableAt, progressOf, takeOverAt} from './standing';
import {countedParticipants, recount} from './tally';

const FEWEST_COUNTED = 2;

function seatsOf(state: SessionState, userIds: readonly string[]): Seat[] {
    return userIds.map(userId => {
        const seat = seatOf(state, userId);
        if (!seat) {
            throw new Refusal('conflict', 'One of them is not in this session.');
        }
        return seat;
    });
}

function markDropped(state: SessionState, seats: Seat[], dropped: boolean, now: number): SessionState {
    const participants = state.participants.map(seat => (seats.includes(seat) ? {...seat, dropped} : seat));
    return recount({...state, participants}, now);
}

export function drop(state: SessionState, {userIds}: CommandOf<'drop'>, {userId, now}: Origin): SessionState {
    requireHost(state, userId);
    const seats = seatsOf(state, userIds).filter(seat => !seat.dropped);
    if (userIds.includes(userId)) {
        throw new Refusal('conflict', "The group can't go on without its host.");
    }
    if (seats.some(seat => progressOf(state, seat) === 'done' || now < droppableAt(state, seat))) {
        throw new Refusal(
            'conflict',
            "You can go on only without people who haven't finished and haven't swiped for two minutes.",
        );
    }
    const next = markDropped(state, seats, true, now);
    if (countedParticipants(next).length < FEWEST_COUNTED) {
        throw new Refusal('conflict', 'At least two people must still count.');
    }
    return next;
}

export function countAgain(
    state: SessionState,
    {userIds}: CommandOf<'countAgain'>,
    {userId, now}: Origin,
): SessionState {
    requireHost(state, userId);
    return markDropped(state, seatsOf(state, userIds), false, now);
}

export function takeOver(state: SessionState, {userId, now}: Origin): SessionState {
    requireActiveSeat(state, userId);
    if (userId !== state.hostId && now < takeOverAt(state)) {
        throw new Refusal('forbidden', 'The host was here in the last ten minutes. Ask them, or try again later.');
    }
    return {...state, hostId: userId};
}
