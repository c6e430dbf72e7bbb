import BrowserNavigator from '../../dev/browser/navigator/BrowserNavigator';

const NAMES = ['Home/Show', 'Friends/List', 'Groups/Show', 'Groups/New', 'Sessions/Show'];

let navigator;
const front = () => navigator.visible.getState();
const to = name => ({name, params: {}});

beforeEach(async () => {
    navigator = new BrowserNavigator();
    navigator.register(NAMES.map(name => ({name, load: () => () => null})));
    await navigator.showTabs([
        {name: 'Home', screen: 'Home/Show'},
        {name: 'Friends', screen: 'Friends/List'},
    ]);
});

test('closing a modal or a pushed screen uncovers the same screen that was beneath it', () => {
    const home = front();
    navigator.push(home.screenId, to('Groups/Show'));
    const group = front();
    navigator.showModal(to('Groups/New'));

    navigator.close(front().screenId);
    expect(front()).toBe(group);
    navigator.close(group.screenId);
    navigator.close(home.screenId);
    expect(front()).toBe(home);
});

test('opening a path in a tab closes modals and selects that tab', async () => {
    navigator.showModal(to('Groups/New'));
    await navigator.openInTab('Friends', [to('Sessions/Show')]);
    expect(front().name).toBe('Sessions/Show');
    navigator.close(front().screenId);
    expect(front().name).toBe('Friends/List');
});

test('Cancel dismisses a modal only while its screen does not intercept it', () => {
    navigator.showModal(to('Groups/New'));
    const {screenId} = front();
    const listener = jest.fn();
    const stopIntercepting = navigator.interceptCancel(screenId, listener);
    navigator.pressCancel(screenId);
    expect([front().name, listener.mock.calls.length]).toEqual(['Groups/New', 1]);

    stopIntercepting();
    navigator.pressCancel(screenId);
    expect(front().name).toBe('Home/Show');
});

test('a double tap opens one screen or modal', () => {
    const {screenId} = front();
    navigator.push(screenId, to('Groups/Show'));
    navigator.push(screenId, to('Groups/Show'));
    navigator.showModal(to('Groups/New'));
    navigator.showModal(to('Groups/New'));

    navigator.close(front().screenId);
    navigator.close(front().screenId);
    expect(front().name).toBe('Home/Show');
});
