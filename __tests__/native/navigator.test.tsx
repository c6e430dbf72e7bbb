import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {Keyboard, Text} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';
import {barColors} from '../../src/styles/theme';
import NativeNavigator from '../../src/utils/navigation/NativeNavigator';

const TABS = [
    {name: 'Home', screen: 'Home/Show', icon: 'home'},
    {name: 'Friends', screen: 'Friends/List', icon: 'user-friends'},
];
const group = {name: 'Groups/Show', params: {groupId: 'lunch'}};
const session = {name: 'Sessions/Show', params: {sessionId: 'today'}};
const form = {name: 'Groups/New', params: {}};

mockNativeComponents();

let navigator;
let mergeOptions;
let listeners;

const front = () => within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
const frontId = () => navigator.visible.getState().screenId;
const run = command => act(async () => command());

/** Sends an event that the library's mock has no way to cause. */
const emit = (event, payload) => run(() => listeners[event].mock.calls.forEach(([listener]) => listener(payload)));

function expectInFront(name) {
    expect(front().getByText(name)).toBeTruthy();
    expect(navigator.visible.getState().name).toBe(name);
}

async function openForm() {
    const showModal = jest.spyOn(Navigation, 'showModal');
    await run(() => navigator.showModal(form));
    return showModal.mock.lastCall[0].stack;
}

beforeEach(async () => {
    jest.restoreAllMocks();
    mergeOptions = jest.spyOn(Navigation, 'mergeOptions');
    listeners = Object.fromEntries(
        ['NavigationButtonPressed', 'ModalAttemptedToDismiss', 'ModalDismissed'].map(event => [
            event,
            jest.spyOn(Navigation.events(), `register${event}Listener`),
        ]),
    );
    navigator = new NativeNavigator();
    const names = [...TABS.map(tab => tab.screen), group.name, session.name, form.name];
    navigator.register(names.map(name => ({name, title: 'Untitled', load: () => () => <Text>{name}</Text>})));
    navigator.setTabBadge('Friends', 3);
    await navigator.showTabs(TABS);
    render(<ApplicationMock entryPoint={() => {}} />);
    await run(() => new Promise(setImmediate));
});

afterEach(() => Object.values(listeners).forEach(({mock}) => mock.results.forEach(({value}) => value.remove())));

test('the screen in front follows the selected tab', () => {
    expectInFront('Home/Show');
    fireEvent.press(front().getByText('Friends'));
    expectInFront('Friends/List');
});

test('a badge set before the tabs exist is shown, and zero clears it', async () => {
    expect(front().getByText('3')).toBeTruthy();
    await run(() => navigator.setTabBadge('Friends', 0));
    expect(front().queryByText(/^\d$/)).toBeNull();
});

test('a pushed screen hides the tab bar, and closing it brings the bar back', async () => {
    await run(() => navigator.push(frontId(), group));
    expect(navigator.visible.getState()).toMatchObject(group);
    expect(front().queryByText('Friends')).toBeNull();
    await run(() => navigator.close(frontId()));
    expectInFront('Home/Show');
    expect(front().getByText('Friends')).toBeTruthy();
});

test('a double tap opens one screen, or one modal', async () => {
    const home = frontId();
    await run(() => [navigator.push(home, group), navigator.push(home, group)]);
    await run(() => [navigator.showModal(form), navigator.showModal(form)]);
    expect(screen.getAllByText(group.name)).toHaveLength(1);
    expect(screen.getAllByText(form.name)).toHaveLength(1);
});

test("a screen can push again after the system's back button", async () => {
    await run(() => navigator.push(frontId(), group));
    fireEvent.press(front().getByRole('button'));
    expectInFront('Home/Show');
    await run(() => navigator.push(frontId(), session));
    expectInFront(session.name);
});

test('closing a covered screen closes those above it, and closing it again does nothing', async () => {
    await run(() => navigator.push(frontId(), group));
    const covered = frontId();
    await run(() => navigator.push(covered, session));
    await run(() => [navigator.close(covered), navigator.close(covered)]);
    expectInFront('Home/Show');
});

test('opening a path in a tab closes modals and replaces what the tab had open', async () => {
    await run(() => navigator.openInTab('Friends', [form]));
    await run(() => navigator.openInTab('Home', []));
    await openForm();
    await run(() => navigator.openInTab('Friends', [group, session]));
    expectInFront(session.name);
    expect(screen.queryByText(form.name)).toBeNull();
    await run(() => navigator.close(frontId()));
    await run(() => navigator.close(frontId()));
    expectInFront('Friends/List');
});

test('opening a path keeps the screens that already lead there, and opens its last one afresh', async () => {
    await run(() => navigator.openInTab('Home', [group]));
    const groupId = frontId();
    await run(() => navigator.openInTab('Home', [group, session]));
    await run(() => navigator.close(frontId()));
    expect(frontId()).toBe(groupId);
    await run(() => navigator.openInTab('Home', [group]));
    expect(frontId()).not.toBe(groupId);
});

test("the top bar's title and button are set apart, and the button calls its screen", async () => {
    const onPress = jest.fn();
    navigator.onTopBarButton(frontId(), onPress);
    await run(() => navigator.setTopBar(frontId(), {button: {label: 'Add', icon: 'user-plus'}}));
    await run(() => navigator.setTopBar(frontId(), {title: 'Lunch'}));
    fireEvent.press(front().getByText('Add'));
    expect(onPress).toHaveBeenCalledTimes(1);
    await run(() => navigator.setTopBar(frontId(), {button: null}));
    expect(front().queryByText('Add')).toBeNull();
    expect(front().getByText('Lunch')).toBeTruthy();
});

test("Cancel, Android's back button and iOS's swipe down cannot bypass an interceptor", async () => {
    const stack = await openForm();
    const interceptor = jest.fn();
    const stopIntercepting = await run(() => navigator.interceptCancel(frontId(), interceptor));
    expect(stack.options.hardwareBackButton).toEqual({dismissModalOnPress: false});
    expect(mergeOptions).toHaveBeenLastCalledWith(stack.id, {modal: {swipeToDismiss: false}});

    fireEvent.press(front().getByText('Cancel'));
    await emit('NavigationButtonPressed', {componentId: frontId(), buttonId: 'RNN.hardwareBackButton'});
    await emit('ModalAttemptedToDismiss', {componentId: stack.id});
    expect(interceptor).toHaveBeenCalledTimes(3);
    expectInFront(form.name);

    await run(stopIntercepting);
    expect(mergeOptions).toHaveBeenLastCalledWith(stack.id, {modal: {swipeToDismiss: true}});
    fireEvent.press(front().getByText('Cancel'));
    expectInFront('Home/Show');
});

test('the keyboard closes whenever another screen comes to the front', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await run(() => navigator.push(frontId(), group));
    await openForm();
    await run(() => navigator.close(frontId()));
    expect(dismiss).toHaveBeenCalledTimes(3);
});

test('closing a modal also closes what it has presented, but not the modal beneath it', async () => {
    await openForm();
    const lowest = frontId();
    await run(() => navigator.showModal(group));
    await run(() => navigator.close(frontId()));
    expectInFront(form.name);
    await run(() => navigator.showModal(group));
    await run(() => navigator.close(lowest));
    expectInFront('Home/Show');
});

test('the screen under a sheet is in front again once the sheet is swiped away', async () => {
    const stack = await openForm();
    await emit('ModalDismissed', {componentId: stack.id});
    expect(navigator.visible.getState().name).toBe('Home/Show');
});

test('new colors reach every open screen, and those that open later', async () => {
    const setDefaultOptions = jest.spyOn(Navigation, 'setDefaultOptions');
    const dark = barColors('dark');
    const recolored = {statusBar: {style: 'light'}, topBar: {background: {color: dark.background}}};
    await openForm();
    await run(() => navigator.setColors(dark));
    expect(mergeOptions.mock.calls.map(([, options]) => options)).toMatchObject([recolored, recolored, recolored]);
    expect(setDefaultOptions.mock.lastCall[0]).toMatchObject({...recolored, layout: {orientation: ['portrait']}});
});
