import DataLoader from 'dataloader';
import type {DataSource} from 'typeorm';
import type {Recipient} from '../../rules/session/pushes';

// At noon many groups match at once, and share one query.
const GATHER_MS = 50;

const SQL = `
    SELECT
        (SELECT coalesce(json_object_agg(id, name), '{}') FROM groups WHERE id = ANY($1)) AS groups,
        (SELECT coalesce(json_object_agg(id, "displayName"), '{}') FROM users WHERE id = ANY($2)) AS people,
        (SELECT coalesce(json_object_agg(id, name), '{}') FROM restaurants WHERE id = ANY($3)) AS places,
        (SELECT coalesce(json_object_agg(id, recipient), '{}') FROM (
            SELECT id, ARRAY(SELECT "blockedId" FROM blocks WHERE "blockerId" = users.id) AS "blockedIds"
            FROM users WHERE id = ANY($2) AND "pushEnabled"
        ) AS recipient) AS recipients`;

interface Wanted {
    groupId: string;
    userIds: string[];
    restaurantIds: string[];
}

/** Names by id, and those who have notifications on. It covers at least what was wanted. */
interface Audience {
    groups: Record<string, string>;
    people: Record<string, string>;
    places: Record<string, string>;
    recipients: Record<string, Recipient>;
}

export type AudienceLoader = DataLoader<Wanted, Audience>;

export function createAudienceLoader(db: DataSource): AudienceLoader {
    return new DataLoader(
        async wanted => {
            const [audience] = await db.query<[Audience]>(SQL, [
                wanted.map(({groupId}) => groupId),
                [...new Set(wanted.flatMap(({userIds}) => userIds))],
                [...new Set(wanted.flatMap(({restaurantIds}) => restaurantIds))],
            ]);
            return wanted.map(() => audience);
        },
        {cache: false, batchScheduleFn: load => setTimeout(load, GATHER_MS)},
    );
}
