const KEY = '0123456789abcdef0123456789abcdef';

/** The real JavaScript half of Bugsnag, on a native half that records what it is handed. */
function start({isRelease = true, key = KEY} = {}) {
    jest.resetModules();
    const native = {
        configure: jest.fn(() => ({
            apiKey: KEY,
            autoDetectErrors: false,
            autoTrackSessions: false,
            enabledBreadcrumbTypes: [],
            logger: null,
        })),
        updateUser: jest.fn(),
        leaveBreadcrumb: jest.fn(),
        getPayloadInfoAsync: async () => ({}),
        addListener() {},
        removeListeners() {},
    };
    const sent = new Promise(resolve => (native.dispatchAsync = async event => resolve(event)));
    // Without this, Bugsnag believes that it runs in a remote debugger.
    global.nativeCallSyncHook = () => {};
    Object.assign(require('react-native').NativeModules, {
        BugsnagReactNative: native,
        BugsnagReactNativeEmitter: native,
    });
    require('react-native-config').BUGSNAG_API_KEY = key;
    return {native, sent, crashReports: require('../../src/utils/crashReports').startCrashReports({isRelease})};
}

test.each([
    ['in development', {isRelease: false}],
    ['without a key', {key: ''}],
])('Bugsnag does not start %s', (_, options) => {
    const {native, crashReports} = start(options);
    crashReports.setUserId('user-1');
    crashReports.report(new Error('Unseen'));
    expect(native.configure).not.toHaveBeenCalled();
    expect(native.updateUser).not.toHaveBeenCalled();
});

test("a report names the user's id and nothing else about them", async () => {
    const {native, sent, crashReports} = start();
    crashReports.setUserId('user-1');
    crashReports.report(new Error('The deck is stuck'));
    expect((await sent).errors[0].errorMessage).toBe('The deck is stuck');
    expect((await sent).user).toEqual({id: 'user-1'});
    crashReports.setUserId(null);
    expect(native.updateUser).toHaveBeenLastCalledWith(undefined, undefined, undefined);
});

test.each([
    'ada@example.com',
    'https://noshnod.example/join/ABC234',
    'noshnod://join/ABC234',
    'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
])('%s is kept out of a report', async secret => {
    const {sent, crashReports} = start();
    crashReports.report(new Error(`Could not use "${secret}" today`));
    expect((await sent).errors[0].errorMessage).toBe('Could not use [redacted] today');
    expect(JSON.stringify(await sent)).not.toContain(secret);
});

test.each(['request', 'log', 'navigation'])('a %s breadcrumb is dropped before the native half can store it', type => {
    const {native} = start();
    require('@bugsnag/react-native').leaveBreadcrumb('See you at noon', {url: '/join/ABC234'}, type);
    expect(native.configure).toHaveBeenCalled();
    expect(native.leaveBreadcrumb).not.toHaveBeenCalled();
});
