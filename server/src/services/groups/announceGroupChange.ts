import type {Transaction} from '../../utils/database/transact';
import {listMemberIds} from '../access';
import type {Context} from '../Context';

export async function announceGroupChange(
    {connections}: Context,
    {manager, afterCommit}: Transaction,
    groupId: string,
): Promise<void> {
    const memberIds = await listMemberIds(manager, groupId);
    afterCommit(() => connections.tell(memberIds, {type: 'group.changed', groupId}));
}
