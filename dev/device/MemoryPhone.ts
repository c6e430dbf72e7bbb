import type {Group, RouteReply} from '@noshnod/contract';
import type {OutboxEntry} from '../../src/entities/session/OutboxEntry';
import type {SessionView} from '../../src/entities/session/SessionView';
import type AccountScope from '../../src/services/account/AccountScope';
import createApp, {type App} from '../../src/services/createApp';
import type {MemoryDevice} from './createMemoryDevice';

type Switches = Partial<ReturnType<MemoryDevice['switches']['getState']>>;

/** The app's services, running on a memory device. */
export default class MemoryPhone {
    app: App;

    constructor(public device: MemoryDevice) {
        this.app = createApp(device);
    }

    get scope(): AccountScope {
        const {scope} = this.app.account.state.getState();
        if (!scope) {
            throw new Error('The phone is signed out.');
        }
        return scope;
    }

    get outbox(): readonly OutboxEntry[] {
        return this.scope.outbox.entries.getState();
    }

    get unanswered(): OutboxEntry['operation'][] {
        return this.outbox.filter(({answer}) => !answer).map(({operation}) => operation);
    }

    /** As Home shows them. */
    get groups(): Group[] | undefined {
        return this.scope.queries.client.getQueryData<RouteReply<'listGroups'>>(['listGroups', {}])?.groups;
    }

    viewOf(sessionId: string): SessionView | null {
        return this.scope.sessions.get(sessionId).state.getState().view;
    }

    set(switches: Switches): void {
        this.device.switches.setState(switches);
    }

    /** Kills the app without warning, and launches it again. `meanwhile` gets the device before the launch. */
    async restart(switches: Switches = {}, meanwhile?: (device: MemoryDevice) => void): Promise<void> {
        const killed = this.app;
        this.device = this.device.restart();
        await killed.account.close();
        this.set(switches);
        meanwhile?.(this.device);
        const app = createApp(this.device);
        await app.account.restore();
        this.app = app;
    }
}
