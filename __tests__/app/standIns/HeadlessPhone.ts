import createApp from '../../../src/services/createApp';
import {sessionId} from './samples';
import {eventually} from './time';

/** The app's services on a memory device. */
export default class HeadlessPhone {
    constructor(device) {
        this.device = device;
        this.app = createApp(device);
    }

    get account() {
        return this.app.account.state.getState();
    }

    get scope() {
        return this.account.scope;
    }

    get socketStatus() {
        return this.scope.socket.status.getState();
    }

    get view() {
        return this.scope.sessions.get(sessionId).state.getState().view;
    }

    get cardIds() {
        return this.view.cards.map(({id}) => id);
    }

    get actions() {
        return this.scope.sessions.actionsIn(sessionId);
    }

    get outbox() {
        return this.scope.outbox.entries.getState();
    }

    get unanswered() {
        return this.outbox.filter(({answer}) => !answer).map(({operation}) => operation);
    }

    get groups() {
        return this.scope.queries.client.getQueryData(['listGroups', {}])?.groups;
    }

    get toastTitles() {
        return this.app.toasts.shown.getState().map(({title}) => title);
    }

    set(switches) {
        this.device.switches.setState(switches);
    }

    /** Resolves once the app has made the requests that it makes by itself. */
    async signIn(routeName, email) {
        const {http} = this.device;
        const answered = [];
        this.device.http = (url, request) => http(url, request).finally(() => answered.push(new URL(url).pathname));
        await this.app.account.accept(await this.app.guest.api(routeName, {email, password: 'correct horse'}));
        await eventually(() => {
            expect(answered).toEqual(expect.arrayContaining(['/me', '/devices']));
            expect(this.scope.queries.client.isFetching()).toBe(0);
            expect(this.view).not.toBeNull();
        });
        this.device.http = http;
    }

    /** Kills the app without warning, and launches it again. `meanwhile` gets the device before the launch. */
    async restart(switches = {}, meanwhile?) {
        const killed = this.app;
        this.device = this.device.restart();
        await killed.account.close();
        this.set(switches);
        meanwhile?.(this.device);
        this.app = createApp(this.device);
        await this.app.account.restore();
    }
}
