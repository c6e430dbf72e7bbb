import type {Notice} from '../../rules/session/notices';
import {pushesFor, type PushNames, type Recipient} from '../../rules/session/pushes';
import {participantIdsOf, type SessionState} from '../../rules/session/SessionState';
import type {Context} from '../Context';

const SQL = `
    SELECT name AS "groupName",
        (SELECT json_object_agg(id, "displayName") FROM users WHERE id = ANY($2)) AS people,
        (SELECT coalesce(json_object_agg(id, name), '{}') FROM restaurants WHERE id = ANY($3)) AS places,
        (SELECT coalesce(json_agg(recipient), '[]') FROM (
            SELECT id, ARRAY(SELECT "blockedId" FROM blocks WHERE "blockerId" = users.id) AS "blockedIds"
            FROM users WHERE id = ANY($2) AND "pushEnabled"
        ) AS recipient) AS recipients
    FROM groups WHERE id = $1`;

export async function sendNotices(
    {db, pushSender}: Context,
    state: SessionState,
    notices: readonly Notice[],
): Promise<void> {
    const [audience] = await db.query<(PushNames & {recipients: Recipient[]})[]>(SQL, [
        state.groupId,
        participantIdsOf(state),
        notices.flatMap(notice => ('restaurantId' in notice ? notice.restaurantId : [])),
    ]);
    const sent = audience?.recipients.flatMap(recipient =>
        pushesFor(recipient, notices, audience).map(({kind, title, body}) =>
            pushSender.send(recipient.id, title, body, {kind, groupId: state.groupId, sessionId: state.id}),
        ),
    );
    await Promise.all(sent ?? []);
}
