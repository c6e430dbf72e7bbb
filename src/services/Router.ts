import {notificationDataSchema, readLink, type AppLink, type NotificationData} from '@noshnod/contract';
import {createStore} from 'zustand/vanilla';
import type {Device} from '../definitions/Device';
import type {Tab} from '../definitions/Navigator';
import type {Destination} from '../definitions/Screens';
import type Account from './account/Account';
import type AccountScope from './account/AccountScope';

const TABS: Tab[] = [
    {name: 'Home', screen: 'Home/Show', icon: 'home'},
    {name: 'History', screen: 'History/List', icon: 'history'},
    {name: 'Friends', screen: 'Friends/List', icon: 'user-friends'},
    {name: 'Settings', screen: 'Settings/Show', icon: 'cog'},
];

const PANELS = {session: 'deck', match: 'matches', chat: 'chat'} as const;

function destinationOfTap({kind, sessionId}: NotificationData): Destination {
    return kind === 'decision'
        ? {name: 'Sessions/Decision', params: {sessionId}}
        : {name: 'Sessions/Show', params: {sessionId, panel: PANELS[kind]}};
}

function destinationOfLink(link: AppLink): Destination {
    return link.kind === 'join'
        ? {name: 'Groups/Join', params: {code: link.code}}
        : {name: 'Sessions/Show', params: {sessionId: link.sessionId}};
}

type Root = 'Auth/Boot' | 'Auth/SignIn' | 'Auth/Introduce' | 'tabs';

/** Navigation that no screen asks for: the root that follows the account, links, and taps on notifications. */
export default class Router {
    /** Held until the tabs are up, so that it survives a cold start and signing up. */
    readonly waiting = createStore<Destination | null>(() => null);
    private shown: {root: Root; scope?: AccountScope} | null = null;
    private isLaunched = false;
    private lastStep = Promise.resolve();

    constructor(
        private readonly device: Device,
        private readonly account: Account,
    ) {}

    start(): void {
        const {navigator, links, notifications} = this.device;
        this.account.state.subscribe(({scope}) => {
            scope?.user.subscribe(() => this.schedule());
            this.schedule();
        });
        navigator.onLaunch(() => {
            this.isLaunched = true;
            this.shown = null;
            // Android never settles a command that it was given while it had no activity.
            this.lastStep = Promise.resolve();
            this.schedule();
        });
        links.onIncoming(url => {
            const link = readLink(url);
            return link && this.open(destinationOfLink(link));
        });
        notifications.onTap(tapped => {
            const {data} = notificationDataSchema.safeParse(tapped);
            return data && this.open(destinationOfTap(data));
        });
    }

    /** Shows a screen over Home, from wherever the user is. */
    open(destination: Destination): void {
        this.waiting.setState(destination, true);
        this.schedule();
    }

    private schedule(): void {
        if (this.isLaunched) {
            this.lastStep = this.lastStep
                .then(() => this.step())
                .catch(error => this.device.crashReports.report(error));
        }
    }

    private async step(): Promise<void> {
        const {navigator} = this.device;
        const {scope} = this.account.state.getState();
        const root = this.currentRoot();
        if (this.shown?.root !== root || this.shown.scope !== scope) {
            this.shown = {root, scope};
            await (root === 'tabs' ? navigator.showTabs(TABS) : navigator.showAlone({name: root, params: {}}));
        }
        const destination = this.waiting.getState();
        if (root !== 'tabs' || !destination) {
            return;
        }
        const isModal = destination.name === 'Groups/Join';
        await navigator.openInTab('Home', isModal ? [] : [destination]);
        if (this.waiting.getState() !== destination) {
            return;
        }
        this.waiting.setState(null, true);
        if (isModal) {
            navigator.showModal(destination);
        }
    }

    private currentRoot(): Root {
        const {status, scope} = this.account.state.getState();
        if (!scope) {
            return status === 'restoring' ? 'Auth/Boot' : 'Auth/SignIn';
        }
        return scope.user.getState().displayName === null ? 'Auth/Introduce' : 'tabs';
    }
}
