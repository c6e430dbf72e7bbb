import DataLoader from 'dataloader';
import groupBy from 'lodash/groupBy';
import type Device from '../../entities/Device';
import type {Context, PushSender} from '../Context';

/** Delivers over the open sockets of the user's registered devices, so it cannot wake a suspended app. */
export default function createSocketPushSender({db, connections}: Pick<Context, 'db' | 'connections'>): PushSender {
    // A whole group is notified at once, and shares one query.
    const tokensByUser = new DataLoader(
        async (userIds: readonly string[]) => {
            const devices = await db.query<Device[]>('SELECT "userId", token FROM devices WHERE "userId" = ANY($1)', [
                userIds,
            ]);
            const byUser = groupBy(devices, 'userId');
            return userIds.map(id => byUser[id]?.map(({token}) => token) ?? []);
        },
        {cache: false},
    );
    return {
        async send(userId, title, body, data) {
            for (const token of await tokensByUser.load(userId)) {
                connections.tell([userId], {type: 'notification', title, body, data}, token);
            }
        },
    };
}
