import type {NotificationData} from '@noshnod/contract';
import createSocketPushSender from '../../server/src/services/notifications/createSocketPushSender';
import type {ServerOptions} from '../../server/src/startServer';

/** Records each push, and passes it on to the real sender. */
export default class PushRecorder {
    readonly calls: {userId: string; title: string; body: string; data: NotificationData}[] = [];

    readonly createPushSender: ServerOptions['createPushSender'] = parts => {
        const sender = createSocketPushSender(parts);
        return {
            send: (userId, title, body, data) => {
                this.calls.push({userId, title, body, data});
                return sender.send(userId, title, body, data);
            },
        };
    };
}
