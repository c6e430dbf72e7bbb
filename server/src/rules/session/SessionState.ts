import type {Message, SessionStatus, Swipe} from '@noshnod/contract';

export interface SwipeRecord extends Swipe {
    createdAt: number;
    /** Set once it is undone. */
    undoClientId: string | null;
}

/** What one person has done in a session. It outlasts their leaving, so that a replay is still recognized. */
export interface Ledger {
    /** Oldest first, undone ones included. */
    swipes: readonly SwipeRecord[];
    undos: number;
    messageClientIds: readonly string[];
}

export interface Seat {
    userId: string;
    seniority: number;
    joinedAt: number;
    dropped: boolean;
    hiddenIds: readonly string[];
}

export interface Card {
    restaurantId: string;
    /** Whose swipes on it stand, whether or not they count. */
    likedBy: readonly string[];
    passedBy: readonly string[];
    likes: number;
    passes: number;
    matchedAt: number | null;
}

/**
 * Everything that the rules need of a session. Times are epoch milliseconds. A state is never changed in place, and
 * the next one shares whatever stayed the same, which makes two states cheap to compare.
 */
export interface SessionState {
    id: string;
    groupId: string;
    version: number;
    status: SessionStatus;
    favoritesFirst: boolean;
    hostId: string;
    hostActiveAt: number;
    endsAt: number;
    endedAt: number | null;
    /** Longest-standing first. */
    participants: readonly Seat[];
    joinRequestIds: readonly string[];
    ledgers: ReadonlyMap<string, Ledger>;
    /** Rises with Start and with each Edit. */
    deals: number;
    /** In the deck's order. */
    cards: readonly Card[];
    everMatchedIds: readonly string[];
    decision: {restaurantId: string; decidedAt: number; drawn: boolean} | null;
    lastMessageId: number;
    /** Enough to bring a subscriber up to date. One who is further behind gets a snapshot. */
    recentMessages: readonly Message[];
}

export const RECENT_MESSAGES = 100;

const EMPTY_LEDGER: Ledger = {swipes: [], undos: 0, messageClientIds: []};

export function ledgerOf(state: SessionState, userId: string): Ledger {
    return state.ledgers.get(userId) ?? EMPTY_LEDGER;
}

export function withLedger(state: SessionState, userId: string, changes: Partial<Ledger>): SessionState {
    return {...state, ledgers: new Map(state.ledgers).set(userId, {...ledgerOf(state, userId), ...changes})};
}

export function isSwipedBy({likedBy, passedBy}: Card, userId: string): boolean {
    return likedBy.includes(userId) || passedBy.includes(userId);
}

export function cardOf(state: SessionState, restaurantId: string): Card | undefined {
    return state.cards.find(card => card.restaurantId === restaurantId);
}

export function seatOf(state: SessionState, userId: string): Seat | undefined {
    return state.participants.find(seat => seat.userId === userId);
}

export function participantIdsOf(state: SessionState): string[] {
    return state.participants.map(seat => seat.userId);
}

export function candidateIdsOf(state: SessionState): string[] {
    return state.cards.map(card => card.restaurantId);
}
