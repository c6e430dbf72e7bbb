import {closeCodes} from '@noshnod/contract';
import groupBy from 'lodash/groupBy';
import {Any} from 'typeorm';
import Block from '../entities/Block';
import {listGoodSignInIds} from '../services/accounts/listGoodSignInIds';
import {listActiveSessionIds} from '../services/sessions/listActiveSessionIds';
import type {Hub} from './Hub';

/** News between servers can be lost, so this asks the database who is still signed in and what has moved on. */
async function checkAgainstDatabase({context, switchboard, subscriptions}: Hub): Promise<void> {
    const clients = switchboard.byUser.values();
    const goodIds = await listGoodSignInIds(
        context.db.manager,
        clients.map(client => client.signInId),
    );
    clients
        .filter(({signInId, expiresAt}) => !goodIds.has(signInId) || context.clock.now() >= expiresAt)
        .forEach(({line}) => line.close(closeCodes.unauthorized));
    await context.sessions.refresh(subscriptions.bySession.keys());
}

export async function sendHeartbeats(hub: Hub): Promise<void> {
    try {
        await checkAgainstDatabase(hub);
    } finally {
        const serverTime = hub.context.clock.now().getTime();
        for (const client of hub.switchboard.byUser.values()) {
            hub.subscriptions.flush(client);
            client.line.send({type: 'heartbeat', serverTime});
            client.line.checkPulse();
        }
    }
}

/** For when news is known to have been missed. An account's own events cannot be replayed, so phones read anew. */
export async function resync(hub: Hub): Promise<void> {
    const {manager} = hub.context.db;
    const clients = hub.switchboard.byUser.values();
    const userIds = hub.switchboard.byUser.keys();
    try {
        await checkAgainstDatabase(hub);
        const sessionIds = await listActiveSessionIds(manager, userIds);
        const blocks = groupBy(await manager.findBy(Block, {blockerId: Any(userIds)}), 'blockerId');
        for (const client of clients) {
            client.blockedIds = new Set(blocks[client.userId]?.map(block => block.blockedId));
            client.line.send({type: 'resync', activeSessionIds: sessionIds.get(client.userId) ?? []});
        }
    } catch (error) {
        // Reconnecting catches up too, once the database is back.
        clients.forEach(({line}) => line.close(closeCodes.tryAgainLater));
        throw error;
    }
}
