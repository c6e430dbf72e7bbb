import {limits, type RouteInput, type RouteReply} from '@noshnod/contract';
import Session from '../../entities/Session';
import {requireMember} from '../access';
import type {Context} from '../Context';
import {summarizeSessions} from './summarizeSessions';

export async function listPastSessions(
    {db}: Context,
    userId: string,
    {groupId, before}: RouteInput<'listPastSessions'>,
): Promise<RouteReply<'listPastSessions'>> {
    await requireMember(db.manager, groupId, userId);
    const query = db
        .createQueryBuilder(Session, 'session')
        .where({groupId, status: 'ended'})
        .orderBy({'session.startedAt': 'DESC', 'session.id': 'DESC'})
        .limit(limits.sessionsPerPage + 1);
    if (before) {
        const lastSeen = 'SELECT "startedAt", id FROM sessions WHERE id = :before AND "groupId" = :groupId';
        query.andWhere(`(session.startedAt, session.id) < (${lastSeen})`, {before, groupId});
    }
    const sessions = await query.getMany();
    return {
        sessions: await summarizeSessions(db.manager, sessions.slice(0, limits.sessionsPerPage)),
        hasMore: sessions.length > limits.sessionsPerPage,
    };
}
