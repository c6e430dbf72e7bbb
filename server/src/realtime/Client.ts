import type {Caller} from '../services/accounts/authenticate';
import type Line from './Line';
import type Subscription from './Subscription';

/** A signed-in socket. */
export interface Client extends Caller {
    line: Line;
    deviceToken: string | undefined;
    blockedIds: ReadonlySet<string>;
    /** By session. */
    subscriptions: Map<string, Subscription>;
}
