import type {EntityManager} from 'typeorm';
import type {Entrant} from '../../rules/session/Command';

const SQL = `
    SELECT "userId", ARRAY(
        SELECT "restaurantId" FROM hidden_restaurants WHERE "userId" = memberships."userId" AND "restaurantId" = ANY($2)
    ) AS "hiddenIds"
    FROM memberships WHERE "groupId" = $1 ORDER BY "joinedAt", "userId"`;

/** A group's members, longest-standing first, each with the candidates that they have hidden by now. */
export function findEntrants(
    manager: EntityManager,
    groupId: string,
    candidateIds: readonly string[],
): Promise<Entrant[]> {
    return manager.query(SQL, [groupId, candidateIds]);
}
