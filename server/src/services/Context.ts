import type {NotificationData, UserEvent} from '@noshnod/contract';
import type {Logger} from 'pino';
import type {DataSource} from 'typeorm';
import type {Clock} from '../utils/clock';
import type BackgroundTasks from '../utils/scheduling/BackgroundTasks';
import type {Settings} from '../utils/settings';
import type {ProviderKeys} from './accounts/createProviderKeys';
import type {Limiters} from './limits/createLimiters';
import type {AudienceLoader} from './notifications/createAudienceLoader';
import type SessionCache from './sessions/storage/SessionCache';
import type SessionWriter from './sessions/storage/SessionWriter';

/** The open sockets of every server on this database. */
export interface Connections {
    /** With a `deviceToken`, only the sockets that named it hear the event. */
    tell(userIds: readonly string[], event: UserEvent, deviceToken?: string): void;
    /** Closes the sockets that these sign-ins opened. */
    disconnect(signInIds: readonly string[]): void;
}

export interface PushSender {
    send(userId: string, title: string, body: string, data: NotificationData): Promise<void>;
}

/** What `startServer` builds once and hands to every service. */
export interface Context {
    db: DataSource;
    settings: Settings;
    clock: Clock;
    log: Logger;
    connections: Connections;
    pushSender: PushSender;
    audiences: AudienceLoader;
    sessions: SessionCache;
    writer: SessionWriter;
    tasks: BackgroundTasks;
    limiters: Limiters;
    providerKeys: ProviderKeys;
}
