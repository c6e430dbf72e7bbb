import {nanoid} from 'nanoid/non-secure';
import type {Notifications} from '../../../src/definitions/Device';
import type Inbox from './Inbox';
import {createPermission} from './permissions';
import type {System} from './system';

export function createNotifications(system: System, taps: Inbox<unknown>): Notifications {
    return {
        permission: createPermission(system, 'notificationPermission'),
        async show(notification) {
            const {notificationPermission, notifications} = system.getState();
            if (notificationPermission === 'granted') {
                system.setState({notifications: [...notifications, {...notification, id: nanoid()}]});
            }
        },
        clearAll: async () => system.setState({notifications: []}),
        onTap: taps.listen,
    };
}
