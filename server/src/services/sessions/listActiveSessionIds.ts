import type {EntityManager} from 'typeorm';

// It starts from the memberships, because a user's past sessions far outnumber their groups.
const SQL = `
    SELECT memberships."userId", array_agg(sessions.id) AS "sessionIds"
    FROM memberships
    JOIN sessions ON sessions."groupId" = memberships."groupId" AND status = 'active'
    JOIN participants ON participants."sessionId" = sessions.id AND participants."userId" = memberships."userId"
    WHERE memberships."userId" = ANY($1)
    GROUP BY 1`;

/** The active sessions that each of these users takes part in. */
export async function listActiveSessionIds(
    manager: EntityManager,
    userIds: readonly string[],
): Promise<Map<string, string[]>> {
    const rows = await manager.query<{userId: string; sessionIds: string[]}[]>(SQL, [userIds]);
    return new Map(rows.map(({userId, sessionIds}) => [userId, sessionIds]));
}
