import {sessionSetupSchema, type Snapshot} from '@noshnod/contract';
import pick from 'lodash/pick';
import type Restaurant from '../../entities/Restaurant';
import type Session from '../../entities/Session';
import type User from '../../entities/User';
import {toPerson} from '../../factories/personReply';
import {toRestaurantReply} from '../../factories/restaurantReply';
import {toSnapshot} from '../../factories/session/snapshotReply';
import {centerOf} from '../../rules/candidates/centerOf';
import {notInSession, requireSeat} from '../../rules/session/guards';
import {candidateIdsOf, participantIdsOf, type SessionState} from '../../rules/session/SessionState';
import type {Context} from '../Context';
import {findRestaurants} from '../places/findRestaurants';
import {findMessages} from './listMessages';

const SETUP_FIELDS = [
    ...sessionSetupSchema.keyof().options,
    'id',
    'groupId',
    'groupName',
    'timeZone',
    'coverageGap',
] as const;

// An ended session keeps its participants, even those who have since lost the group.
const SQL = `
    SELECT sessions.*,
        (SELECT name FROM groups WHERE id = sessions."groupId") AS "groupName",
        ARRAY(SELECT "blockedId" FROM blocks WHERE "blockerId" = $2) AS "blockedIds",
        (SELECT json_agg(person) FROM (
            SELECT id, "displayName", "photoUrl" FROM users
            WHERE id = ANY($3::uuid[] || ARRAY(SELECT "userId" FROM memberships WHERE "groupId" = sessions."groupId"))
            ORDER BY id
        ) AS person) AS people
    FROM sessions
    WHERE id = $1 AND EXISTS (SELECT FROM memberships WHERE "groupId" = sessions."groupId" AND "userId" = $2)`;

type Row = Session & {groupName: string; blockedIds: string[]; people: User[]};

/** What one participant may know of the session at this state. A caller that has just dealt the deck hands it in. */
export async function takeSnapshot(
    {db, clock}: Context,
    state: SessionState,
    userId: string,
    dealt?: Restaurant[],
): Promise<Snapshot> {
    requireSeat(state, userId);
    const candidateIds = candidateIdsOf(state);
    const involvedIds = [...state.ledgers.keys(), ...participantIdsOf(state)];
    const [[row], restaurants, page] = await Promise.all([
        db.query<Row[]>(SQL, [state.id, userId, involvedIds]),
        dealt ?? findRestaurants(db.manager, candidateIds),
        findMessages(db.manager, state, userId),
    ]);
    if (!row) {
        throw notInSession();
    }
    const blockedIds = new Set(row.blockedIds);
    const viewpoint = {now: clock.now(), center: centerOf(row)};
    const places = new Map(restaurants.map(place => [place.id, toRestaurantReply(place, viewpoint)]));
    return toSnapshot(state, userId, {
        setup: {
            ...pick(row, SETUP_FIELDS),
            note: blockedIds.has(row.authorId) ? null : row.note,
            openAt: row.openAt?.toISOString() ?? null,
            startedAt: row.startedAt.toISOString(),
        },
        people: row.people.map(person => toPerson(person, blockedIds)),
        candidates: candidateIds.flatMap(id => places.get(id) ?? []),
        ...page,
    });
}
