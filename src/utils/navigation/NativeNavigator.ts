import isEqual from 'lodash/isEqual';
import takeWhile from 'lodash/takeWhile';
import {Keyboard} from 'react-native';
import {type Layout, Navigation, type Options} from 'react-native-navigation';
import type {BarColors, Navigator, ScreenRegistration, Tab, TabName, TopBar} from '../../definitions/Navigator';
import type {Unsubscribe} from '../../definitions/Observed';
import type {Destination} from '../../definitions/Screens';
import {aloneLayout, modalLayout, pushedLayout, TAB_BAR_ID, tabBarLayout, tabLayout} from './layouts';
import ModalCanceler from './ModalCanceler';
import OpenScreens, {type OpenScreen} from './OpenScreens';
import {ACTION_BUTTON, badgeText, colorOptions, defaultOptions, topBarOptions} from './options';
import {registerScreen} from './registerScreen';

/** The navigator on react-native-navigation. A tab's stack has the tab's name as its id. */
export default class NativeNavigator implements Navigator {
    private readonly screens = new OpenScreens();
    private readonly canceler = new ModalCanceler(this.screens, screenId => this.close(screenId));
    private readonly buttonListeners = new Map<string, () => void>();
    private readonly badges = new Map<TabName, number>();
    private colors: Options = {};

    readonly visible = this.screens.front;

    constructor() {
        const {screens} = this;
        const events = Navigation.events();
        events.registerComponentDidAppearListener(({componentId}) => screens.selectTabOf(componentId));
        events.registerScreenPoppedListener(({componentId: id}) => screens.remove([{id}]));
        events.registerModalDismissedListener(({componentId: stackId}) => screens.remove(screens.inStack(stackId)));
        events.registerNavigationButtonPressedListener(({componentId, buttonId}) => {
            if (buttonId === ACTION_BUTTON) {
                this.buttonListeners.get(componentId)?.();
            }
        });
        // Android would leave one screen's keyboard standing over the next.
        screens.front.subscribe(() => Keyboard.dismiss());
    }

    register(screens: ScreenRegistration[]): void {
        screens.forEach(screen => registerScreen(screen, id => this.screens.remove([{id}])));
    }

    onLaunch(listener: () => void): void {
        Navigation.events().registerAppLaunchedListener(listener);
    }

    setColors(colors: BarColors): void {
        this.colors = colorOptions(colors);
        // Defaults reach only the screens that open later.
        Navigation.setDefaultOptions(defaultOptions(this.colors));
        this.screens.all.forEach(({id}) => Navigation.mergeOptions(id, this.colors));
    }

    showAlone(destination: Destination): Promise<void> {
        return this.replaceRoot(() => aloneLayout(this.screens.addInNewStack('root', destination)));
    }

    showTabs(tabs: readonly Tab[]): Promise<void> {
        const openTab = (tab: Tab): Layout => {
            const first = this.screens.add({id: tab.name, kind: 'root'}, {name: tab.screen, params: {}} as Destination);
            return tabLayout(first, tab, this.badges.get(tab.name));
        };
        return this.replaceRoot(() => tabBarLayout(tabs.map(openTab)));
    }

    async openInTab(tab: TabName, path: Destination[]): Promise<void> {
        await this.dismissModals({isAnimated: true});
        Navigation.mergeOptions(TAB_BAR_ID, {bottomTabs: {currentTabId: tab}});
        const [first, ...pushed] = this.screens.inStack(tab);
        // Screens that already lead the right way stay, so that the user does not see them close and reopen.
        const way = path.slice(0, -1);
        const kept = takeWhile(pushed, ({destination}, index) => isEqual(destination, way[index]));
        let top = kept.at(-1) ?? first;
        if (top && pushed.length > kept.length) {
            this.screens.remove(pushed.slice(kept.length));
            await Navigation.popTo(top.id);
        }
        for (const destination of path.slice(kept.length)) {
            top = await this.pushOn(top, destination, {isAnimated: destination === path.at(-1)});
        }
    }

    push(screenId: string, destination: Destination): void {
        void this.pushOn(this.screens.find(screenId), destination, {isAnimated: true});
    }

    showModal(destination: Destination): void {
        const isDoubleTap = this.screens.inModals.at(-1)?.destination.name === destination.name;
        if (!isDoubleTap) {
            void Navigation.showModal(modalLayout(this.screens.addInNewStack('modal', destination)));
        }
    }

    close(screenId: string): void {
        const screen = this.screens.find(screenId);
        if (!screen) {
            return;
        }
        const stack = this.screens.inStack(screen.stack.id);
        const position = stack.indexOf(screen);
        const below = stack[position - 1];
        if (below) {
            this.screens.remove(stack.slice(position));
            void Navigation.popTo(below.id);
        } else if (screen === this.screens.inModals[0]) {
            // Under a dialog or a share sheet, iOS's `dismissModal` would only empty the modal and leave it up.
            void this.dismissModals({isAnimated: true});
        } else if (screen.stack.kind === 'modal') {
            this.screens.remove(stack);
            void Navigation.dismissModal(screenId);
        }
    }

    setTopBar(screenId: string, topBar: TopBar): void {
        if (this.screens.find(screenId)) {
            Navigation.mergeOptions(screenId, topBarOptions(topBar));
        }
    }

    onTopBarButton(screenId: string, listener: () => void): Unsubscribe {
        this.buttonListeners.set(screenId, listener);
        return () => this.buttonListeners.delete(screenId);
    }

    interceptCancel(screenId: string, listener: () => void): Unsubscribe {
        return this.canceler.intercept(screenId, listener);
    }

    setTabBadge(tab: TabName, count: number): void {
        this.badges.set(tab, count);
        if (this.screens.inStack(tab).length > 0) {
            Navigation.mergeOptions(tab, {bottomTab: {badge: badgeText(count)}});
        }
    }

    private async replaceRoot(openRoot: () => Layout): Promise<void> {
        // iOS would leave a modal standing over the new root.
        void this.dismissModals({isAnimated: false});
        this.screens.remove(this.screens.all);
        // Android keeps defaults with the activity, which may be new.
        Navigation.setDefaultOptions(defaultOptions(this.colors));
        await Navigation.setRoot({root: openRoot()});
    }

    private async dismissModals({isAnimated}: {isAnimated: boolean}): Promise<void> {
        if (this.screens.inModals.length > 0) {
            this.screens.remove(this.screens.inModals);
            await Navigation.dismissAllModals({animations: {dismissModal: {exit: {enabled: isAnimated}}}});
        }
    }

    /** Pushes only on the top of a stack, so that a double tap opens one screen. */
    private async pushOn(
        below: OpenScreen | undefined,
        destination: Destination,
        transition: {isAnimated: boolean},
    ): Promise<OpenScreen | undefined> {
        if (!below || below !== this.screens.inStack(below.stack.id).at(-1)) {
            return undefined;
        }
        const screen = this.screens.add(below.stack, destination);
        await Navigation.push(below.id, pushedLayout(screen, transition));
        return screen;
    }
}
