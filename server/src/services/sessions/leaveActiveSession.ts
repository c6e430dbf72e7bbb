import type {Transaction} from '../../utils/database/transact';
import type {Context} from '../Context';
import {findActiveSessionId} from './findActiveSessionId';

/** For a transaction that holds the group's lock, and is about to end this membership. */
export async function leaveActiveSession(
    {writer}: Context,
    transaction: Transaction,
    groupId: string,
    userId: string,
): Promise<void> {
    const sessionId = await findActiveSessionId(transaction.manager, groupId);
    if (sessionId) {
        await writer.submitWithin(transaction, await writer.lock(transaction, sessionId), {
            userId,
            command: {type: 'leave'},
        });
    }
}
