import type {UserEvent} from '@noshnod/contract';
import {newcomerIds} from '../../rules/session/notices';
import {participantIdsOf} from '../../rules/session/SessionState';
import {listMemberIds} from '../access';
import type {Context} from '../Context';
import {sendNotices} from '../notifications/sendNotices';
import type {Change} from './storage/planChange';

const SEEN_BY_THE_GROUP = ['status', 'hostId', 'participants', 'joinRequestIds', 'decision', 'deals'] as const;

/** Tells of a commit beyond the session's subscribers. Only the server that made it does this, so it happens once. */
export function announceChange(context: Context, {before, after, notices}: Change): void {
    const {db, connections, tasks} = context;
    const ids = {groupId: after.groupId, sessionId: after.id};
    connections.tell(newcomerIds(before, after), {type: 'session.started', ...ids});
    if (SEEN_BY_THE_GROUP.some(part => before[part] !== after[part])) {
        const event: UserEvent = {type: 'session.changed', ...ids};
        tasks.run('telling a group', async () => {
            // If the members cannot be read, at least those who take part are told.
            let userIds = participantIdsOf(after);
            try {
                userIds = await listMemberIds(db.manager, after.groupId);
            } finally {
                connections.tell(userIds, event);
            }
        });
    }
    if (notices.length > 0) {
        tasks.run('sending notifications', () => sendNotices(context, after, notices));
    }
}
