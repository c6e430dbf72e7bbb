import {expect, type Locator, type Page} from '@playwright/test';
import expectAccessible from './expectAccessible';

/** A browser phone on a page of its own, with the account that it was signed in to. */
export default class TestPhone {
    /** The screen in front, with its top bar. Covered screens stay mounted, and `page.getByText` finds them too. */
    readonly screen: Locator;
    readonly title: Locator;

    constructor(
        readonly page: Page,
        readonly account,
    ) {
        this.screen = page.locator('.screen:not([inert])');
        this.title = this.screen.locator('.top-bar h1');
    }

    get id() {
        return this.account.id;
    }

    /** Resolves once the app has connected and registered its device, so that it misses no notification. */
    async signIn(grant) {
        await Promise.all([
            this.page.waitForResponse('**/devices'),
            this.page.evaluate(given => window.phone.signIn(given), grant),
        ]);
    }

    /** Calls a route as this account from outside the phone, so also in airplane mode. */
    api(routeName, input?) {
        return this.account.call(routeName, input);
    }

    button(name) {
        return this.page.getByRole('button', {name, exact: true});
    }

    tap(name) {
        return this.button(name).click();
    }

    tab(name) {
        return this.page.getByRole('navigation', {name: 'Tabs'}).getByRole('tab', {name});
    }

    /** Presses the middle of `target` and moves by `x` and `y`. `whileHeld` runs before the finger lifts. */
    async drag(target: Locator, {x = 0, y = 0}, whileHeld?) {
        await target.hover();
        const box = await target.boundingBox();
        await this.page.mouse.down();
        await this.page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {steps: 10});
        await whileHeld?.();
        await this.page.mouse.up();
    }

    /** Changes any part of the phone's `SystemState`. */
    set(changes) {
        return this.page.evaluate(state => window.phone.system.setState(state), changes);
    }

    setAirplaneMode(airplaneMode) {
        return this.set({airplaneMode});
    }

    setBackground(isOn) {
        return this.page.evaluate(leave => (leave ? window.phone.leaveApp() : window.phone.openApp()), isOn);
    }

    /** Kills the app. A link or a notification then opens it from a cold start. */
    async quit() {
        await Promise.all([this.page.waitForEvent('load'), this.page.evaluate(() => window.phone.quitApp())]);
    }

    async restart() {
        await Promise.all([this.page.waitForEvent('load'), this.page.evaluate(() => window.phone.restartApp())]);
    }

    openLink(url) {
        return this.page.evaluate(link => window.phone.openLink(link), url);
    }

    shared = () => this.handoffs('shared');
    copied = () => this.handoffs('copied');
    opened = () => this.handoffs('opened');
    notifications = () => this.page.evaluate(() => window.phone.system.getState().notifications);

    /** Waits for a notification whose title or body has `text`, and taps the newest. */
    async tapNotification(text = '') {
        const find = async () =>
            (await this.notifications()).findLast(({title, body}) => `${title}\n${body}`.includes(text));
        await expect.poll(find).toBeDefined();
        await this.page.evaluate(shown => window.phone.tapNotification(shown), await find());
    }

    expectAccessible() {
        return expectAccessible(this.page);
    }

    screenshot(path) {
        return this.page.screenshot({path, animations: 'disabled'});
    }

    private async handoffs(wanted) {
        const handoffs = await this.page.evaluate(() => window.phone.system.getState().handoffs);
        return handoffs.filter(({kind}) => kind === wanted).map(({text}) => text);
    }
}
