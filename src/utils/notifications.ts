import notifee, {AndroidImportance, EventType, type Notification} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notifications} from '../definitions/Device';
import type {Observed, Unsubscribe} from '../definitions/Observed';
import {notificationPermission} from './permissions';

const CHANNELS = {
    sessions: {id: 'sessions', name: 'Sessions and matches'},
    chat: {id: 'chat', name: 'Chat messages'},
};

/** On Android, Notifee reads a title and a body as HTML. */
function asPlainText(text: string): string {
    return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

const show: Notifications['show'] = async ({title, body, data}) => {
    const channel = data.kind === 'chat' ? CHANNELS.chat : CHANNELS.sessions;
    await notifee.createChannel({...channel, importance: AndroidImportance.HIGH, sound: 'default'});
    await notifee.displayNotification({
        title: asPlainText(title),
        body: asPlainText(body),
        data,
        android: {channelId: channel.id, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
        ios: {sound: 'default', threadId: data.sessionId},
    });
};

function watchTaps(isForeground: Observed<boolean>, listener: (data: unknown) => void): Unsubscribe {
    // One tap can arrive both as an event and as the notification that opened the app.
    const heard = new Set<Notification['id']>();
    const hear = (notification: Notification | undefined): void => {
        if (notification && !heard.has(notification.id)) {
            heard.add(notification.id);
            listener(notification.data);
        }
    };
    const hearOpeningTap = async (): Promise<void> => {
        if (isForeground.getState()) {
            hear((await notifee.getInitialNotification())?.notification);
        }
    };

    void hearOpeningTap();
    const subscriptions = [
        isForeground.subscribe(hearOpeningTap),
        notifee.onForegroundEvent(({type, detail}) => {
            if (type === EventType.PRESS) {
                hear(detail.notification);
            }
        }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

export function createNotifications(isForeground: Observed<boolean>): Notifications {
    // Notifee insists on this handler. A tap in the background waits until there is a screen to open it on.
    notifee.onBackgroundEvent(async () => {});
    return {
        permission: notificationPermission,
        show,
        clearAll: () => notifee.cancelDisplayedNotifications(),
        onTap: listener => watchTaps(isForeground, listener),
    };
}
