import type {EntityManager} from 'typeorm';
import type Session from '../../../entities/Session';
import {toSessionState, type SessionRows} from '../../../factories/session/stateFromRows';
import {RECENT_MESSAGES, type SessionState} from '../../../rules/session/SessionState';

const millis = (column: string): string => `round(date_part('epoch', "${column}") * 1000) AS "${column}"`;
const list = (query: string): string => `(SELECT coalesce(json_agg(row), '[]') FROM (${query}) AS row)`;

// One statement, so that every part belongs to the same version.
const SQL = `
    SELECT session.*, json_build_object(
        'participants', ${list(`
            SELECT "userId", seniority, ${millis('joinedAt')}, dropped, "hiddenIds"
            FROM participants WHERE "sessionId" = session.id ORDER BY seniority`)},
        'cards', ${list(`
            SELECT "restaurantId", ${millis('matchedAt')}
            FROM session_candidates LEFT JOIN matches USING ("sessionId", "restaurantId")
            WHERE "sessionId" = session.id ORDER BY "order"`)},
        'swipes', ${list(`
            SELECT "userId", "clientId", "restaurantId", decision, hide, ${millis('createdAt')}, "undoClientId"
            FROM swipes WHERE "sessionId" = session.id ORDER BY position`)},
        'recentMessages', ${list(`
            SELECT id, "sessionId", "senderId", text, ${millis('sentAt')}, "clientId" FROM messages
            WHERE "sessionId" = session.id AND id > session."lastMessageId" - ${RECENT_MESSAGES} ORDER BY id`)},
        'messageClientIds', (
            SELECT coalesce(json_object_agg("senderId", ids), '{}') FROM (
                SELECT "senderId", array_agg("clientId") AS ids FROM messages WHERE "sessionId" = session.id GROUP BY 1
            ) AS sender)
    ) AS rows
    FROM sessions AS session WHERE id = ANY($1)`;

/** Sessions that do not exist are left out. */
export async function loadStates(manager: EntityManager, sessionIds: readonly string[]): Promise<SessionState[]> {
    const sessions =
        sessionIds.length > 0 ? await manager.query<(Session & {rows: SessionRows})[]>(SQL, [sessionIds]) : [];
    return sessions.map(session => toSessionState(session, session.rows));
}
