import {loadOn} from './support/loadOn';

const answering = statuses => async asked => Object.fromEntries(asked.map((name, index) => [name, statuses[index]]));

test.each([
    ['ios', ['denied'], 'undetermined', 'denied'],
    ['ios', ['blocked'], 'denied', 'denied'],
    ['ios', ['unavailable'], 'denied', 'denied'],
    ['ios', ['granted'], 'granted', 'granted'],
    ['android', ['denied', 'denied'], 'undetermined', 'denied'],
    ['android', ['granted', 'granted'], 'granted', 'granted'],
])(
    'on %s, location that is %j checks as %s and, once requested, is %s',
    async (platform, statuses, checked, requested) => {
        const {locationPermission} = loadOn(platform, 'permissions');
        const {checkMultiple, requestMultiple} = require('react-native-permissions');
        checkMultiple.mockImplementation(answering(statuses));
        requestMultiple.mockImplementation(answering(statuses));
        expect(await locationPermission.check()).toBe(checked);
        expect(await locationPermission.request()).toBe(requested);
    },
);

test("Android's approximate location is enough", async () => {
    const {locationPermission} = loadOn('android', 'permissions');
    const {requestMultiple} = require('react-native-permissions');
    requestMultiple.mockImplementation(answering(['blocked', 'granted']));
    expect(await locationPermission.request()).toBe('granted');
    expect(requestMultiple).toHaveBeenCalledWith([
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
    ]);
});

test('notifications are undetermined until they are requested', async () => {
    const {notificationPermission} = loadOn('ios', 'permissions');
    require('react-native-permissions').checkNotifications.mockResolvedValue({status: 'denied'});
    expect(await notificationPermission.check()).toBe('undetermined');
    expect(await notificationPermission.request()).toBe('granted');
});
