import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {Appearance, AppState, NativeModules, Share} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {launchImageLibrary} from 'react-native-image-picker';
import {mockNativeComponents} from 'react-native-navigation/Mock';
import {deviceSchema} from '@noshnod/contract';
import {createDevice} from '../../src/utils/createDevice';

jest.mock('react-native-config', () => ({SERVER_URL: 'https://noshnod.example/'}));

mockNativeComponents();
jest.spyOn(Appearance, 'addChangeListener');
const device = createDevice({});

test("the server's address loses a trailing slash", () => {
    expect(device.settings.serverUrl).toBe('https://noshnod.example');
});

test('the secret can be read while the phone is locked, and stays on this phone', async () => {
    await device.secureStorage.write('secret');
    expect(NativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
    });
    expect(await device.secureStorage.read()).toBe('secret');
    await device.secureStorage.clear();
    expect(await device.secureStorage.read()).toBeNull();
});

test('NetInfo asks our own /health, and accepts its 200', async () => {
    const [{reachabilityUrl, reachabilityTest}] = NetInfo.configure.mock.lastCall;
    expect(reachabilityUrl).toBe('https://noshnod.example/health');
    expect(await reachabilityTest({status: 200})).toBe(true);
    expect(await reachabilityTest({status: 503})).toBe(false);
});

test.each([
    [{isConnected: false, isInternetReachable: null}, false],
    [{isConnected: null, isInternetReachable: null}, true],
    [{isConnected: true, isInternetReachable: false}, false],
    [{isConnected: true, isInternetReachable: true}, true],
])('a network of %j counts as connected: %s', (state, isConnected) => {
    NetInfo.addEventListener.mock.lastCall[0](state);
    expect(device.isConnected.getState()).toBe(isConnected);
});

test.each([
    ['background', false],
    ['inactive', true],
    ['active', true],
])('an app that is %s is in the foreground: %s', (state, isForeground) => {
    AppState.addEventListener.mock.lastCall[1](state);
    expect(device.isForeground.getState()).toBe(isForeground);
});

test("the color scheme follows the system's", () => {
    expect(device.colorScheme.getState()).toBe('light');
    jest.spyOn(Appearance, 'getColorScheme').mockReturnValue('dark');
    Appearance.addChangeListener.mock.lastCall[0]();
    expect(device.colorScheme.getState()).toBe('dark');
});

test('a position is asked for with a time limit, and rejects when it runs out', async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce(found => found({coords: {latitude: 42, longitude: -71}}));
    expect(await device.location.getPosition(10_000)).toEqual({lat: 42, lon: -71});
    expect(Geolocation.getCurrentPosition.mock.lastCall[2].timeout).toBe(10_000);
    Geolocation.getCurrentPosition.mockImplementationOnce((_, failed) => failed({code: 3, message: 'Timed out'}));
    await expect(device.location.getPosition(10_000)).rejects.toThrow('Timed out');
});

test('a photo is resized and encoded again', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{base64: 'AAAA', uri: 'file:///photo.jpg', width: 1024}]});
    expect(await device.photoPicker.pick()).toEqual({base64: 'AAAA', uri: 'file:///photo.jpg'});
    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({maxWidth: 1024, maxHeight: 1024, quality: 0.8});
});

test('a canceled pick gives nothing, and a failed one rejects', async () => {
    launchImageLibrary.mockResolvedValueOnce({didCancel: true}).mockResolvedValueOnce({errorCode: 'others'});
    expect(await device.photoPicker.pick()).toBeNull();
    await expect(device.photoPicker.pick()).rejects.toThrow('could not read the photo');
});

test('copying and sharing go to the system', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
    device.copyToClipboard('ABC234');
    await device.share('Join us');
    expect(Clipboard.setString).toHaveBeenCalledWith('ABC234');
    expect(Share.share).toHaveBeenCalledWith({message: 'Join us'});
});

test('the device describes itself as the server expects', () => {
    expect(deviceSchema.omit({token: true}).parse(device.info)).toEqual(device.info);
});
