import {timings} from '@noshnod/contract';
import type {SessionState} from '../../server/src/rules/session/SessionState';

/** A session in setup at time 0, for playing the rules without a database. */
export function blankSessionState(hostId: string, favoritesFirst: boolean): SessionState {
    return {
        id: 'session',
        groupId: 'group',
        version: 0,
        status: 'setup',
        favoritesFirst,
        hostId,
        hostActiveAt: 0,
        endsAt: timings.sessionIdleMs,
        endedAt: null,
        participants: [],
        joinRequestIds: [],
        ledgers: new Map(),
        deals: 0,
        cards: [],
        everMatchedIds: [],
        decision: null,
        lastMessageId: 0,
        recentMessages: [],
    };
}
