import {limits} from '@noshnod/contract';
import Refusal from '../../utils/Refusal';
import type {CommandOf, Origin} from './Command';
import {requireActiveSeat} from './guards';
import {ledgerOf, RECENT_MESSAGES, withLedger, type SessionState} from './SessionState';

export function sendMessage(
    state: SessionState,
    {clientId, text}: CommandOf<'chat.send'>,
    {userId, now}: Origin,
): SessionState {
    const {messageClientIds} = ledgerOf(state, userId);
    if (messageClientIds.includes(clientId)) {
        return state;
    }
    requireActiveSeat(state, userId);
    if (messageClientIds.length >= limits.messagesPerParticipant) {
        throw new Refusal('conflict', 'You have sent as many messages as one session can hold. Start a new one.');
    }
    const id = state.lastMessageId + 1;
    const message = {id, sessionId: state.id, senderId: userId, text, sentAt: new Date(now).toISOString(), clientId};
    return {
        ...withLedger(state, userId, {messageClientIds: [...messageClientIds, clientId]}),
        lastMessageId: id,
        recentMessages: [...state.recentMessages, message].slice(-RECENT_MESSAGES),
    };
}
