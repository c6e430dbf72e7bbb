import {limits} from '@noshnod/contract';
import Refusal from '../../utils/Refusal';
import type {CommandOf, Origin} from './Command';
import {requireActiveSeat} from './guards';
import {ledgerOf, withLedger, type SessionState} from './SessionState';
import {undoableSwipe} from './standing';
import {recount} from './tally';

export function swipe(state: SessionState, command: CommandOf<'swipe'>, {userId, now}: Origin): SessionState {
    const {clientId, restaurantId, decision, hide} = command;
    const {swipes, standing} = ledgerOf(state, userId);
    if (swipes.some(earlier => earlier.clientId === clientId)) {
        return state;
    }
    const {hiddenIds} = requireActiveSeat(state, userId);
    if (hiddenIds.includes(restaurantId) || !state.cards.some(card => card.restaurantId === restaurantId)) {
        throw new Refusal('invalid_input', 'That place is not in your deck.');
    }
    if (standing.has(restaurantId)) {
        throw new Refusal('already_swiped', 'You have already swiped on that place.');
    }
    const record = {clientId, restaurantId, decision, hide, createdAt: now, undoClientId: null};
    const ledger = {swipes: [...swipes, record], standing: new Map(standing).set(restaurantId, record)};
    return recount(withLedger(state, userId, ledger), now, restaurantId);
}

export function undo(state: SessionState, command: CommandOf<'undo'>, {userId, now}: Origin): SessionState {
    const ledger = ledgerOf(state, userId);
    if (ledger.swipes.some(earlier => earlier.undoClientId === command.clientId)) {
        return state;
    }
    requireActiveSeat(state, userId);
    const latest = undoableSwipe(ledger);
    if (latest?.clientId !== command.swipeClientId) {
        throw new Refusal('cannot_undo', 'Only your latest swipe can be undone.');
    }
    if (ledger.swipes.length - ledger.standing.size >= limits.undosPerParticipant) {
        throw new Refusal('cannot_undo', 'You have used up the undos of this session.');
    }
    const swipes = ledger.swipes.with(-1, {...latest, undoClientId: command.clientId});
    const standing = new Map(ledger.standing);
    standing.delete(latest.restaurantId);
    return recount(withLedger(state, userId, {swipes, standing}), now, latest.restaurantId);
}
