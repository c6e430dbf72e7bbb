import {createStore} from 'zustand/vanilla';
import {loadOn} from './support/loadOn';

const data = {kind: 'chat', groupId: 'lunch', sessionId: 'today'};
const notification = {id: 'first', data};
const settle = () => new Promise(setImmediate);

function start(platform, {inForeground = true} = {}) {
    const {createNotifications} = loadOn(platform, 'notifications');
    const {default: notifee, EventType} = require('@notifee/react-native');
    const isForeground = createStore(() => inForeground);
    notifee.getInitialNotification.mockResolvedValue(null);
    return {
        notifee,
        isForeground,
        notifications: createNotifications(isForeground),
        emit: type => notifee.onForegroundEvent.mock.lastCall[0]({type: EventType[type], detail: {notification}}),
    };
}

test.each([
    ['android', '&lt;b>Fish &amp; chips'],
    ['ios', '<b>Fish & chips'],
])('on %s, markup in a message is shown as typed', async (platform, shown) => {
    const {notifee, notifications} = start(platform);
    await notifications.show({title: '<b>Fish & chips', body: '<b>Fish & chips', data});
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({title: shown, body: shown, data});
});

test.each([
    ['chat', 'chat'],
    ['match', 'sessions'],
])('a %s notification goes to the %s channel', async (kind, channelId) => {
    const {notifee, notifications} = start('android');
    await notifications.show({title: 'Lunch', body: 'Hello', data: {...data, kind}});
    expect(notifee.createChannel.mock.lastCall[0].id).toBe(channelId);
    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
        channelId,
        pressAction: {id: 'default'},
    });
});

test('a tap is heard, and a dismissal is not', () => {
    const {notifications, emit} = start('ios');
    const listener = jest.fn();
    notifications.onTap(listener);
    emit('DISMISSED');
    expect(listener).not.toHaveBeenCalled();
    emit('PRESS');
    expect(listener.mock.calls).toEqual([[data]]);
});

test('the tap that launched the app is heard once, though iOS reports it twice', async () => {
    const {notifee, notifications, emit} = start('ios');
    const listener = jest.fn();
    notifee.getInitialNotification.mockResolvedValue({notification});
    notifications.onTap(listener);
    await settle();
    expect(listener.mock.calls).toEqual([[data]]);
    emit('PRESS');
    expect(listener).toHaveBeenCalledTimes(1);
});

test('a tap in the background is heard when the app comes forward', async () => {
    const {notifee, notifications, isForeground} = start('android', {inForeground: false});
    const listener = jest.fn();
    notifee.getInitialNotification.mockResolvedValue({notification});
    notifications.onTap(listener);
    await settle();
    expect(listener).not.toHaveBeenCalled();
    isForeground.setState(true);
    await settle();
    expect(listener.mock.calls).toEqual([[data]]);
});
