import type {Person} from '@noshnod/contract';
import {Any, IsNull} from 'typeorm';
import Block from '../../entities/Block';
import Friendship from '../../entities/Friendship';
import User from '../../entities/User';
import {byName, toPerson} from '../../factories/personReply';
import {insertIfNew} from '../../utils/database/insertIfNew';
import {transact} from '../../utils/database/transact';
import Refusal from '../../utils/Refusal';
import {listBlockedIds} from '../access';
import type {Context} from '../Context';
import {caps} from '../limits/caps';
import {partWith} from './friendships';
import {lockPair} from './pairs';

export async function listBlocks({db: {manager}}: Context, userId: string): Promise<Person[]> {
    const blockedIds = await listBlockedIds(manager, userId);
    const users = await manager.findBy(User, {id: Any([...blockedIds]), deletedAt: IsNull()});
    return users.map(user => toPerson(user, blockedIds)).sort(byName);
}

export function block(context: Context, blockerId: string, blockedId: string): Promise<void> {
    return transact(context.db, async transaction => {
        const {manager, afterCommit} = transaction;
        await lockPair(manager, blockerId, blockedId);
        await insertIfNew(manager, Block, {blockerId, blockedId, createdAt: context.clock.now()});
        if ((await manager.countBy(Block, {blockerId})) > caps.blocks) {
            throw new Refusal(
                'conflict',
                `You can block at most ${caps.blocks} people. Unblock someone in Settings first.`,
            );
        }
        await partWith(context, transaction, blockerId, blockedId);
        afterCommit(() => context.connections.tell([blockerId], {type: 'account.changed'}));
    });
}

export function unblock(context: Context, blockerId: string, blockedId: string): Promise<void> {
    return transact(context.db, async ({manager, afterCommit}) => {
        await lockPair(manager, blockerId, blockedId);
        const {affected} = await manager.delete(Block, {blockerId, blockedId});
        if (affected) {
            // The block stored their request as declined. Forgetting it lets them ask again.
            await manager.delete(Friendship, {requesterId: blockedId, addresseeId: blockerId});
            afterCommit(() => context.connections.tell([blockerId], {type: 'account.changed'}));
        }
    });
}
