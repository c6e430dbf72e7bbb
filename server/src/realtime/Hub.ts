import type {Context} from '../services/Context';
import type EventRate from './EventRate';
import type Subscriptions from './Subscriptions';
import type Switchboard from './Switchboard';

/** What one server's sockets share. */
export interface Hub {
    context: Context;
    switchboard: Switchboard;
    subscriptions: Subscriptions;
    eventRate: EventRate;
    /** Greets a few sockets at a time, since after a restart they all come at once. */
    arrivals(greet: () => Promise<void> | undefined): Promise<void>;
}
