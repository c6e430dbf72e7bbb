import MemoryPhone from '../../../dev/device/MemoryPhone';
import {sessionId} from './samples';
import {eventually} from './time';

/** A phone in the sample session. */
export default class HeadlessPhone extends MemoryPhone {
    get account() {
        return this.app.account.state.getState();
    }

    get socketStatus() {
        return this.scope.socket.status.getState();
    }

    get view() {
        return this.viewOf(sessionId);
    }

    get cardIds() {
        return this.view.cards.map(({id}) => id);
    }

    get actions() {
        return this.scope.sessions.actionsIn(sessionId);
    }

    get toastTitles() {
        return this.app.toasts.shown.getState().map(({title}) => title);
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
}
