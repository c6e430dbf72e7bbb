import {limits, type MessagePage} from '@noshnod/contract';
import {LessThan, Raw, type EntityManager} from 'typeorm';
import Message from '../../entities/Message';
import {requireSeat} from '../../rules/session/guards';
import type {SessionState} from '../../rules/session/SessionState';
import {requireMember} from '../access';
import type {Context} from '../Context';

/** A page of the messages that this state holds, without those of people whom the viewer has blocked. */
export async function findMessages(
    manager: EntityManager,
    state: SessionState,
    viewerId: string,
    before = state.lastMessageId + 1,
): Promise<MessagePage> {
    if (before <= 1) {
        return {messages: [], hasOlderMessages: false};
    }
    const isNotBlocked = Raw(
        sender => `${sender} NOT IN (SELECT "blockedId" FROM blocks WHERE "blockerId" = :viewerId)`,
        {viewerId},
    );
    const newestFirst = await manager.find(Message, {
        where: {sessionId: state.id, id: LessThan(before), senderId: isNotBlocked},
        order: {id: 'DESC'},
        take: limits.messagesPerPage + 1,
    });
    return {
        messages: newestFirst
            .slice(0, limits.messagesPerPage)
            .reverse()
            .map(message => ({...message, sentAt: message.sentAt.toISOString()})),
        hasOlderMessages: newestFirst.length > limits.messagesPerPage,
    };
}

export async function listMessages(
    {db, sessions}: Context,
    userId: string,
    sessionId: string,
    before?: number,
): Promise<MessagePage> {
    const state = await sessions.read(sessionId);
    requireSeat(state, userId);
    await requireMember(db.manager, state.groupId, userId);
    return findMessages(db.manager, state, userId, before);
}
