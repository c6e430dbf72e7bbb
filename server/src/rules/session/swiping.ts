import {limits} from '@noshnod/contract';
import Refusal from '../../utils/Refusal';
import type {CommandOf, Origin} from './Command';
import {requireActiveSeat} from './guards';
import {cardOf, isSwipedBy, ledgerOf, withLedger, type SessionState} from './SessionState';
import {undoableSwipe} from './standing';
import {recountCard} from './tally';

export function swipe(state: SessionState, command: CommandOf<'swipe'>, {userId, now}: Origin): SessionState {
    const {clientId, restaurantId, decision, hide} = command;
    const {swipes} = ledgerOf(state, userId);
    if (swipes.some(earlier => earlier.clientId === clientId)) {
        return state;
    }
    const {hiddenIds} = requireActiveSeat(state, userId);
    const card = cardOf(state, restaurantId);
    if (!card || hiddenIds.includes(restaurantId)) {
        throw new Refusal('invalid_input', 'That place is not in your deck.');
    }
    if (isSwipedBy(card, userId)) {
        throw new Refusal('already_swiped', 'You have already swiped on that place.');
    }
    const record = {clientId, restaurantId, decision, hide, createdAt: now, undoClientId: null};
    return recountCard(withLedger(state, userId, {swipes: [...swipes, record]}), card, now, {
        likedBy: decision === 'like' ? [...card.likedBy, userId] : card.likedBy,
        passedBy: decision === 'pass' ? [...card.passedBy, userId] : card.passedBy,
    });
}

export function undo(state: SessionState, command: CommandOf<'undo'>, {userId, now}: Origin): SessionState {
    const ledger = ledgerOf(state, userId);
    if (ledger.swipes.some(earlier => earlier.undoClientId === command.clientId)) {
        return state;
    }
    requireActiveSeat(state, userId);
    const latest = undoableSwipe(ledger);
    const card = latest && cardOf(state, latest.restaurantId);
    if (!card || latest.clientId !== command.swipeClientId) {
        throw new Refusal('cannot_undo', 'Only your latest swipe can be undone.');
    }
    if (ledger.undos >= limits.undosPerParticipant) {
        throw new Refusal('cannot_undo', 'You have used up the undos of this session.');
    }
    const swipes = ledger.swipes.with(-1, {...latest, undoClientId: command.clientId});
    return recountCard(withLedger(state, userId, {swipes, undos: ledger.undos + 1}), card, now, {
        likedBy: card.likedBy.filter(id => id !== userId),
        passedBy: card.passedBy.filter(id => id !== userId),
    });
}
