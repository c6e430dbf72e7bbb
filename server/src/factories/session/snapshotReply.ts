import type {MessagePage, Person, Restaurant, Session, Snapshot} from '@noshnod/contract';
import sortBy from 'lodash/sortBy';
import {requireSeat} from '../../rules/session/guards';
import {ledgerOf, type SessionState} from '../../rules/session/SessionState';
import {undoableSwipe} from '../../rules/session/standing';
import {toInstant} from './instants';
import {toDeadlines, toDecision, toRoster, toSwipe, toTotal} from './sharedParts';

/** What a snapshot holds that the rules have no use for. */
interface Surroundings extends MessagePage {
    setup: Omit<Session, 'hostId' | 'status' | 'decision' | 'endsAt' | 'takeOverAt' | 'endedAt'>;
    people: Person[];
    candidates: Restaurant[];
}

export function toSnapshot(state: SessionState, userId: string, {setup, ...surroundings}: Surroundings): Snapshot {
    const ledger = ledgerOf(state, userId);
    const cards = sortBy(state.cards, 'restaurantId');
    return {
        version: state.version,
        session: {
            ...setup,
            ...toDeadlines(state),
            hostId: state.hostId,
            status: state.status,
            decision: toDecision(state),
            endedAt: toInstant(state.endedAt),
        },
        ...toRoster(state),
        ...surroundings,
        hiddenIds: [...requireSeat(state, userId).hiddenIds],
        swipes: ledger.swipes.filter(swipe => !swipe.undoClientId).map(toSwipe),
        undoableClientId: undoableSwipe(ledger)?.clientId ?? null,
        totals: cards.map(card => toTotal(state, card)).filter(total => total.likes || total.passes),
        matches: cards.flatMap(({restaurantId, matchedAt}) =>
            matchedAt === null ? [] : {restaurantId, matchedAt: toInstant(matchedAt)},
        ),
    };
}
