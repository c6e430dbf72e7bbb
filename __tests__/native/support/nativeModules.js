// Each library's own mock, where it ships one.
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Storage and the keychain are made once, so that they outlive a restart of the app within a test file.
const mockStorage = require('@react-native-async-storage/async-storage/jest');
jest.mock('@react-native-async-storage/async-storage', () => mockStorage);

const mockKeychain = new Map();
jest.mock('react-native-keychain', () => {
    require('react-native').NativeModules.RNKeychainManager = {
        setGenericPasswordForOptions: jest.fn(async ({service}, username, password) =>
            mockKeychain.set(service, {username, password}),
        ),
        getGenericPasswordForOptions: async ({service}) => mockKeychain.get(service) ?? false,
        resetGenericPasswordForOptions: async ({service}) => mockKeychain.delete(service),
    };
    return jest.requireActual('react-native-keychain');
});

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-geolocation-service', () => ({getCurrentPosition: jest.fn()}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

// react-native-navigation's mock calls remx's `connect`, which only warns that it is now named `observer`.
jest.mock('remx', () => {
    const remx = jest.requireActual('remx');
    return {...remx, connect: () => remx.observer};
});
