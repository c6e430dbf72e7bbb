import type {ComponentType} from 'react';
import type {Observed, Unsubscribe} from './Observed';
import type {Destination, ScreenName} from './Screens';

export type TabName = 'Home' | 'History' | 'Friends' | 'Settings';

/** The Font Awesome 5 icons that `assets/icons` holds as images, which native bars need. */
export type BarIcon = 'home' | 'history' | 'user-friends' | 'cog' | 'user-plus' | 'users' | 'ellipsis-h';

export interface Tab {
    name: TabName;
    screen: ScreenName;
    icon: BarIcon;
}

export interface ScreenHostProps {
    /** Names one opening of a screen. */
    screenId: string;
    params: object;
}

export interface ScreenRegistration {
    name: ScreenName;
    /** The top bar's first title. Without one, the screen has no top bar. */
    title?: string;
    load(): ComponentType<ScreenHostProps>;
}

export interface TopBar {
    title?: string;
    /** In place of a modal's "Cancel". */
    cancelLabel?: string;
    /** On the right. With an `icon`, the `label` is for screen readers. */
    button?: {label: string; icon?: BarIcon} | null;
}

export interface BarColors {
    scheme: 'light' | 'dark';
    background: string;
    text: string;
    muted: string;
    accent: string;
    onAccent: string;
    border: string;
}

export interface Navigator {
    register(screens: ScreenRegistration[]): void;
    /** Android launches again, with the same JavaScript, whenever it recreates the activity. */
    onLaunch(listener: () => void): void;
    setColors(colors: BarColors): void;

    /** These two replace everything on the screen, modals included. */
    showAlone(destination: Destination): Promise<void>;
    showTabs(tabs: readonly Tab[]): Promise<void>;
    /** Closes any modal, selects the tab, and stacks `path` on that tab's first screen. */
    openInTab(tab: TabName, path: Destination[]): Promise<void>;
    push(screenId: string, destination: Destination): void;
    /** Opens a stack over everything, with Cancel in its top bar. */
    showModal(destination: Destination): void;
    /** Pops a pushed screen, or dismisses the modal that the screen is first in. */
    close(screenId: string): void;

    setTopBar(screenId: string, topBar: TopBar): void;
    onTopBarButton(screenId: string, listener: () => void): Unsubscribe;
    /** While set, Cancel and Android's back button call `listener` instead of dismissing the modal. */
    interceptCancel(screenId: string, listener: () => void): Unsubscribe;
    setTabBadge(tab: TabName, count: number): void;

    /** The screen in front. */
    visible: Observed<(Destination & {screenId: string}) | null>;
}
