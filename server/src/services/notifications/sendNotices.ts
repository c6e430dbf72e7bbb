import type {Notice} from '../../rules/session/notices';
import {pushesFor} from '../../rules/session/pushes';
import {participantIdsOf, type SessionState} from '../../rules/session/SessionState';
import type {Context} from '../Context';

export async function sendNotices(
    {audiences, pushSender}: Context,
    state: SessionState,
    notices: readonly Notice[],
): Promise<void> {
    const {id: sessionId, groupId} = state;
    const userIds = participantIdsOf(state);
    const restaurantIds = notices.flatMap(notice => ('restaurantId' in notice ? notice.restaurantId : []));
    const {groups, people, places, recipients} = await audiences.load({groupId, userIds, restaurantIds});
    const groupName = groups[groupId];
    if (groupName === undefined) {
        return;
    }
    const sent = userIds
        .flatMap(userId => recipients[userId] ?? [])
        .flatMap(recipient =>
            pushesFor(recipient, notices, {groupName, people, places}).map(({kind, title, body}) =>
                pushSender.send(recipient.id, title, body, {kind, groupId, sessionId}),
            ),
        );
    await Promise.all(sent);
}
