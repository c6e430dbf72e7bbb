import Device from '../../entities/Device';
import type {Context, PushSender} from '../Context';

/** Delivers over the open sockets of the user's registered devices, so it cannot wake a suspended app. */
export default function createSocketPushSender({db, connections}: Pick<Context, 'db' | 'connections'>): PushSender {
    return {
        async send(userId, title, body, data) {
            const devices = await db.manager.find(Device, {select: {token: true}, where: {userId}});
            const tokens = devices.map(({token}) => token);
            if (tokens.length > 0) {
                connections.tell([userId], {type: 'notification', title, body, data}, tokens);
            }
        },
    };
}
