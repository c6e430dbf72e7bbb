import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type BrowserPhone from '../phone/BrowserPhone';

type Props = {phone: BrowserPhone};

export default function NotificationList({phone}: Props): ReactElement {
    const {notifications, notificationPermission} = useStore(phone.system);

    return (
        <>
            <h3>Notifications</h3>
            {notificationPermission === 'denied' ? (
                <button onClick={() => phone.system.setState({notificationPermission: 'granted'})}>
                    Allow notifications
                </button>
            ) : (
                notifications.length === 0 && <p>None yet.</p>
            )}
            {notifications.toReversed().map(notification => (
                <button key={notification.id} className="card note" onClick={() => phone.tapNotification(notification)}>
                    <strong>{notification.title}</strong>
                    {notification.body}
                </button>
            ))}
        </>
    );
}
