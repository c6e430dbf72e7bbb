/** Runs the real index.js on freshly loaded modules, as a phone does after the app was closed. */
export function coldStart(serverUrl, {tappedNotification = null} = {}) {
    jest.resetModules();
    require('react-native-config').SERVER_URL = serverUrl;
    require('@notifee/react-native').default.getInitialNotification.mockResolvedValue(
        tappedNotification && {notification: tappedNotification},
    );

    const {createElement} = require('react');
    const testing = require('@testing-library/react-native/pure');
    // gesture-handler's test helpers load the usual entry, whose hooks cannot be added while a test runs.
    jest.doMock('@testing-library/react-native', () => testing);
    const {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} = require('react-native-navigation/Mock');
    testing.configure({asyncUtilTimeout: 20_000});
    mockNativeComponents();
    // Replies from a real server arrive when they will, not inside `act`.
    global.IS_REACT_ACT_ENVIRONMENT = false;

    // TanStack Query keeps a finished mutation for five minutes, which must not keep Jest running.
    require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
        setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
        setInterval: (callback, delay) => setInterval(callback, delay).unref(),
        clearTimeout,
        clearInterval,
    });

    const startApp = jest.spyOn(require('../../../src/startApp'), 'default');
    const view = testing.render(createElement(ApplicationMock, {entryPoint: () => require('../../../index')}), {
        // A browser draws stray text, and a phone throws.
        unstable_validateStringsRenderedWithinText: true,
    });
    const app = startApp.mock.results[0].value;
    const front = () => testing.within(view.getByTestId(VISIBLE_SCREEN_TEST_ID));
    const see = text => testing.waitFor(() => front().getAllByText(text));

    return {
        app,
        front,
        see,
        waitFor: testing.waitFor,
        reach: name => testing.waitFor(() => expect(app.device.navigator.visible.getState()?.name).toBe(name)),
        fill: async (label, text) =>
            testing.fireEvent.changeText(await testing.waitFor(() => front().getByLabelText(label)), text),
        tap: async text => testing.fireEvent.press((await see(text)).at(-1)),
        quit() {
            view.unmount();
            app.account.close();
            app.guest.queryClient.clear();
        },
    };
}
