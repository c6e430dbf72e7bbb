import {isSameDay} from '../dates';
import type {SessionView, UnsentMessage} from '../session/SessionView';

const LONGEST_PAUSE_IN_RUN_MS = 5 * 60_000;

/** A message as the chat shows it, whether or not the server has it yet. */
export interface ChatLine {
    /** Stays the same when the server takes the message. */
    key: string;
    /** Null until then. */
    id: number | null;
    clientId: string;
    senderId: string;
    text: string;
    sentAt: string;
    state: UnsentMessage['state'];
}

/** Oldest first: the server's messages in its order, then those still on this phone. */
export function chatLines(chat: Pick<SessionView, 'messages' | 'unsentMessages' | 'userId'>): ChatLine[] {
    return [
        ...chat.messages.map(message => ({...message, state: 'sent' as const})),
        ...chat.unsentMessages.map(unsent => ({...unsent, id: null, senderId: chat.userId, sentAt: unsent.queuedAt})),
    ].map(line => ({...line, key: `${line.senderId} ${line.clientId}`}));
}

export function startsDay(line: ChatLine, previous: ChatLine | undefined): boolean {
    return !previous || !isSameDay(previous.sentAt, line.sentAt);
}

/** A run is one person's messages in quick succession, which share a name and a time. */
export function startsRun(line: ChatLine, previous: ChatLine | undefined): boolean {
    return (
        previous?.senderId !== line.senderId ||
        Date.parse(line.sentAt) - Date.parse(previous.sentAt) > LONGEST_PAUSE_IN_RUN_MS ||
        startsDay(line, previous)
    );
}
