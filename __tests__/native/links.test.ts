import {loadOn} from './support/loadOn';

const INVITATION = 'noshnod://join/ABC234';

function start(platform) {
    const {createLinks} = loadOn(platform, 'links');
    const {Linking} = require('react-native');
    const launchListeners = [];
    return {
        links: createLinks({onLaunch: listener => launchListeners.push(listener)}),
        launchWith(url) {
            Linking.getInitialURL.mockResolvedValue(url);
            return Promise.all(launchListeners.map(listener => listener()));
        },
        send: url => Linking.addEventListener.mock.lastCall[1]({url}),
    };
}

test('on iOS the launching link is heard once, even by a listener that comes late', async () => {
    const {links, launchWith, send} = start('ios');
    const listener = jest.fn();
    await launchWith(INVITATION);
    send(INVITATION);
    links.onIncoming(listener);
    expect(listener.mock.calls).toEqual([[INVITATION]]);
});

test('on Android each new activity can bring a link', async () => {
    const {links, launchWith} = start('android');
    const listener = jest.fn();
    links.onIncoming(listener);
    await launchWith(null);
    await launchWith(INVITATION);
    expect(listener.mock.calls).toEqual([[INVITATION]]);
});

test.each(['ios', 'android'])('on %s a link reaches the running app until it unsubscribes', platform => {
    const {links, send} = start(platform);
    const listener = jest.fn();
    const unsubscribe = links.onIncoming(listener);
    send(INVITATION);
    unsubscribe();
    send(INVITATION);
    expect(listener.mock.calls).toEqual([[INVITATION]]);
});

test('on iOS a canceled call is no failure, unless the device cannot call at all', async () => {
    const {links} = start('ios');
    const {Linking} = require('react-native');
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValue(true);
    await expect(links.open('tel:+16175550123')).resolves.toBeUndefined();
    await expect(links.open('https://example.com')).rejects.toThrow('Unable to open URL');
    Linking.canOpenURL.mockResolvedValue(false);
    await expect(links.open('tel:+16175550123')).rejects.toThrow('Unable to open URL');
});
