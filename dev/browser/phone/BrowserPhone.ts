import type {Grant} from '@noshnod/contract';
import startApp from '../../../src/startApp';
import BrowserNavigator from '../navigator/BrowserNavigator';
import createBrowserDevice from './createBrowserDevice';
import Inbox from './Inbox';
import {createSystem, type ShownNotification, type System} from './system';

declare global {
    interface Window {
        /** How the page of phones, and a browser test, handle this phone. */
        phone: BrowserPhone;
    }
}

/** One load of the page is one run of the app, so a restart leaves nothing in memory. */
export default class BrowserPhone {
    readonly system: System;
    readonly navigator = new BrowserNavigator();
    readonly incomingLinks = new Inbox<string>();
    readonly notificationTaps = new Inbox<unknown>();
    private app?: ReturnType<typeof startApp>;

    constructor(readonly id: string) {
        this.system = createSystem(id);
    }

    /** Brings the app to the front, and launches it if it is not running. */
    openApp(): void {
        this.system.setState({appState: 'foreground'});
        this.app ??= startApp(createBrowserDevice(this));
    }

    leaveApp(): void {
        this.system.setState({appState: this.app ? 'background' : 'closed'});
    }

    quitApp(): void {
        this.system.setState({appState: 'closed'});
        location.reload();
    }

    restartApp(): void {
        this.system.setState({appState: 'foreground'});
        location.reload();
    }

    async signIn(grant: Grant): Promise<void> {
        this.openApp();
        await this.app!.account.accept(grant);
    }

    openLink(url: string): void {
        this.incomingLinks.deliver(url);
        this.openApp();
    }

    tapNotification({id, data}: ShownNotification): void {
        this.system.setState(({notifications}) => ({notifications: notifications.filter(shown => shown.id !== id)}));
        this.notificationTaps.deliver(data);
        this.openApp();
    }
}
