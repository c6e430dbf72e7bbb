import {closeCodes, type UserEvent} from '@noshnod/contract';
import {listBlockedIds} from '../services/access';
import type {Connections, Context} from '../services/Context';
import type Peers from '../utils/peers/Peers';
import type {News} from '../utils/peers/Peers';
import type {Client} from './Client';
import SetMap from './SetMap';

/** Gets an account's own events to its sockets, on this server and on the others. */
export default class Switchboard implements Connections {
    readonly byUser = new SetMap<Client>();
    readonly bySignIn = new SetMap<Client>();

    constructor(
        private readonly peers: Peers,
        private readonly context: Pick<Context, 'db' | 'settings' | 'tasks'>,
    ) {
        peers.on('news', news => this.deliver(news));
    }

    add(client: Client): void {
        this.byUser.add(client.userId, client);
        this.bySignIn.add(client.signInId, client);
        // The oldest make way, because they are the likeliest to belong to a phone that has since reconnected.
        const surplus = [...this.byUser.get(client.userId)].slice(0, -this.context.settings.SOCKETS_PER_ACCOUNT);
        surplus.forEach(({line}) => line.close(closeCodes.tooManySockets));
    }

    remove(client: Client): void {
        this.byUser.delete(client.userId, client);
        this.bySignIn.delete(client.signInId, client);
    }

    tell(userIds: readonly string[], event: UserEvent, deviceToken?: string): void {
        userIds.forEach(userId => this.spread({type: 'told', userId, event, deviceToken}));
    }

    disconnect(signInIds: readonly string[]): void {
        signInIds.forEach(signInId => this.spread({type: 'revoked', signInId}));
    }

    private spread(news: News): void {
        this.deliver(news);
        this.peers.publish(news);
    }

    private deliver(news: News): void {
        if (news.type === 'revoked') {
            for (const {line} of this.bySignIn.get(news.signInId)) {
                line.close(closeCodes.unauthorized);
            }
        } else if (news.type === 'told') {
            for (const client of this.byUser.get(news.userId)) {
                if (!news.deviceToken || news.deviceToken === client.deviceToken) {
                    this.send(client, news.event);
                }
            }
        }
    }

    private send(client: Client, event: UserEvent): void {
        if (event.type !== 'account.changed') {
            return client.line.send(event);
        }
        this.context.tasks.run('reading blocks', async () => {
            try {
                client.blockedIds = await listBlockedIds(this.context.db.manager, client.userId);
                client.line.send(event);
            } catch (error) {
                // Left open, the socket could be sent the messages of someone just blocked.
                client.line.close(closeCodes.tryAgainLater);
                throw error;
            }
        });
    }
}
