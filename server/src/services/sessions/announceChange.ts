import type {UserEvent} from '@noshnod/contract';
import {newcomerIds} from '../../rules/session/notices';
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
        tasks.run('telling a group', async () =>
            connections.tell(await listMemberIds(db.manager, after.groupId), event),
        );
    }
    if (notices.length > 0) {
        tasks.run('sending notifications', () => sendNotices(context, after, notices));
    }
}
