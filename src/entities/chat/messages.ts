import {limits, type MessagePage} from '@noshnod/contract';
import takeRightWhile from 'lodash/takeRightWhile';
import type {SessionView} from '../session/SessionView';

export function unreadCount({messages, lastReadMessageId, userId}: SessionView): number {
    return takeRightWhile(messages, ({id}) => id > lastReadMessageId).filter(({senderId}) => senderId !== userId)
        .length;
}

export function newestPage({messages, hasOlderMessages}: MessagePage): MessagePage {
    return {
        messages: messages.slice(-limits.messagesPerPage),
        hasOlderMessages: hasOlderMessages || messages.length > limits.messagesPerPage,
    };
}

/** Keeps the older messages that a reader has paged in, provided that they run up to the fresh ones. */
export function keepOlderPages(held: MessagePage, fresh: MessagePage): MessagePage {
    const overlap = held.messages.findIndex(({id}) => id === fresh.messages[0]?.id);
    return overlap > 0 && fresh.hasOlderMessages
        ? {messages: [...held.messages.slice(0, overlap), ...fresh.messages], hasOlderMessages: held.hasOlderMessages}
        : {messages: fresh.messages, hasOlderMessages: fresh.hasOlderMessages};
}
