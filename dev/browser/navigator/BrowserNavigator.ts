import {createStore} from 'zustand/vanilla';
import type {BarColors, Navigator, ScreenRegistration, Tab, TabName, TopBar} from '../../../src/definitions/Navigator';
import type {Unsubscribe} from '../../../src/definitions/Observed';
import type {Destination, ScreenName} from '../../../src/definitions/Screens';
import {frontScreen, frontStack, withClosed, withPushed, type Layout, type OpenScreen} from './layout';

interface Bars {
    colors?: BarColors;
    topBars: Record<string, TopBar>;
    badges: Partial<Record<TabName, number>>;
}

/** Holds what react-native-navigation would hold natively. `NavigatorView` draws it. */
export default class BrowserNavigator implements Navigator {
    readonly layout = createStore<Layout>(() => ({stacks: [], selectedRoot: 0}));
    readonly bars = createStore<Bars>(() => ({topBars: {}, badges: {}}));
    readonly visible = createStore<OpenScreen | null>(() => null);

    private readonly registrations = new Map<ScreenName, ScreenRegistration>();
    private readonly presses = new EventTarget();
    private openedCount = 0;

    constructor() {
        this.layout.subscribe(layout => this.visible.setState(frontScreen(layout), true));
    }

    register(screens: ScreenRegistration[]): void {
        screens.forEach(screen => this.registrations.set(screen.name, screen));
    }

    onLaunch(listener: () => void): void {
        queueMicrotask(listener);
    }

    setColors(colors: BarColors): void {
        this.bars.setState({colors});
    }

    async showAlone(destination: Destination): Promise<void> {
        this.layout.setState({stacks: [{screens: [this.open(destination)]}], selectedRoot: 0});
    }

    async showTabs(tabs: readonly Tab[]): Promise<void> {
        const stacks = tabs.map(tab => ({tab, screens: [this.open({name: tab.screen, params: {}} as Destination)]}));
        this.layout.setState({stacks, selectedRoot: 0});
    }

    async openInTab(name: TabName, path: Destination[]): Promise<void> {
        const roots = this.layout.getState().stacks.filter(stack => !stack.isModal);
        const selectedRoot = roots.findIndex(({tab}) => tab?.name === name);
        const root = roots[selectedRoot];
        if (!root) {
            throw new Error(`The ${name} tab is not on the screen.`);
        }
        const screens = [...root.screens.slice(0, 1), ...path.map(destination => this.open(destination))];
        this.layout.setState({stacks: roots.with(selectedRoot, {...root, screens}), selectedRoot});
    }

    push(screenId: string, destination: Destination): void {
        this.layout.setState(({stacks}) => ({stacks: withPushed(stacks, screenId, this.open(destination))}));
    }

    showModal(destination: Destination): void {
        const front = frontStack(this.layout.getState());
        const isDoubleTap = front?.isModal && front.screens.at(-1)?.name === destination.name;
        if (isDoubleTap) {
            return;
        }
        this.layout.setState(({stacks}) => ({stacks: [...stacks, {isModal: true, screens: [this.open(destination)]}]}));
    }

    close(screenId: string): void {
        this.layout.setState(({stacks}) => ({stacks: withClosed(stacks, screenId)}));
    }

    setTopBar(screenId: string, topBar: TopBar): void {
        this.bars.setState(({topBars}) => ({topBars: {...topBars, [screenId]: {...topBars[screenId], ...topBar}}}));
    }

    setTabBadge(tab: TabName, count: number): void {
        this.bars.setState(({badges}) => ({badges: {...badges, [tab]: count}}));
    }

    onTopBarButton(screenId: string, listener: () => void): Unsubscribe {
        return this.onPress(`button ${screenId}`, () => listener());
    }

    interceptCancel(screenId: string, listener: () => void): Unsubscribe {
        return this.onPress(`cancel ${screenId}`, press => {
            press.preventDefault();
            listener();
        });
    }

    pressTopBarButton(screenId: string): void {
        this.presses.dispatchEvent(new Event(`button ${screenId}`));
    }

    pressCancel(screenId: string): void {
        if (this.presses.dispatchEvent(new Event(`cancel ${screenId}`, {cancelable: true}))) {
            this.close(screenId);
        }
    }

    private onPress(type: string, listener: EventListener): Unsubscribe {
        this.presses.addEventListener(type, listener);
        return () => this.presses.removeEventListener(type, listener);
    }

    private open(destination: Destination): OpenScreen {
        const registration = this.registrations.get(destination.name);
        if (!registration) {
            throw new Error(`No screen is registered as ${destination.name}.`);
        }
        const screenId = `screen-${++this.openedCount}`;
        return {...destination, screenId, title: registration.title, Component: registration.load()};
    }
}
