import type {SessionSummary} from '@noshnod/contract';
import type {EntityManager} from 'typeorm';
import type Restaurant from '../../entities/Restaurant';
import type Session from '../../entities/Session';
import {toRestaurantLabel} from '../../factories/restaurantReply';
import {sortFrom} from '../../rules/candidates/ordering';
import {publicCenterOf} from './publicCenterOf';

interface Outcome {
    sessionId: string;
    groupName: string;
    participantIds: string[];
    matches: Restaurant[];
    decision: Restaurant | null;
}

// Subqueries keep to their indexes however large the tables grow.
const SELECT_OUTCOMES = `
    SELECT
        id AS "sessionId",
        (SELECT name FROM groups WHERE id = "groupId") AS "groupName",
        ARRAY(SELECT "userId" FROM participants WHERE "sessionId" = sessions.id ORDER BY seniority) AS "participantIds",
        ARRAY(
            SELECT (SELECT to_json(restaurants) FROM restaurants WHERE id = "restaurantId")
            FROM matches WHERE "sessionId" = sessions.id
        ) AS matches,
        (SELECT to_json(restaurants) FROM restaurants WHERE id = "decidedRestaurantId") AS decision
    FROM sessions WHERE id = ANY($1)`;

function toSummary(session: Session, {groupName, participantIds, matches, decision}: Outcome): SessionSummary {
    // Even an order by distance would give a private center away.
    const center = publicCenterOf(session);
    return {
        id: session.id,
        groupId: session.groupId,
        groupName,
        hostId: session.hostId,
        status: session.status,
        areaLabel: session.areaLabel,
        mealType: session.mealType,
        startedAt: session.startedAt.toISOString(),
        endedAt: session.endedAt?.toISOString() ?? null,
        participantIds,
        joinRequestIds: session.joinRequestIds,
        matches: sortFrom(center, matches, session.sort).map(toRestaurantLabel),
        decision: decision && toRestaurantLabel(decision),
    };
}

/** What every member of their groups may know of these sessions, in the same order. */
export async function summarizeSessions(
    manager: EntityManager,
    sessions: readonly Session[],
): Promise<SessionSummary[]> {
    const outcomes = await manager.query<Outcome[]>(SELECT_OUTCOMES, [sessions.map(({id}) => id)]);
    return sessions.flatMap(session =>
        outcomes.filter(({sessionId}) => sessionId === session.id).map(outcome => toSummary(session, outcome)),
    );
}
