import type {EntityManager} from 'typeorm';
import type {Command} from '../../rules/session/Command';
import {notInSession, requireHost} from '../../rules/session/guards';
import {candidateIdsOf, type SessionState} from '../../rules/session/SessionState';
import {transact} from '../../utils/database/transact';
import Refusal from '../../utils/Refusal';
import {lockGroupIfMember} from '../access';
import type {Context} from '../Context';
import {findEntrants} from './findEntrants';

/** Holds the group's lock, so that nobody enters a session while they are leaving its group. */
async function submitAsMember(
    {db, sessions, writer}: Context,
    userId: string,
    sessionId: string,
    prepare: (manager: EntityManager, state: SessionState) => Promise<Command>,
): Promise<void> {
    const {groupId} = await sessions.read(sessionId);
    await transact(db, async transaction => {
        if (!(await lockGroupIfMember(transaction.manager, groupId, userId))) {
            throw notInSession();
        }
        const state = await writer.lock(transaction, sessionId);
        await writer.submitWithin(transaction, state, {userId, command: await prepare(transaction.manager, state)});
    });
}

export function askToJoin(context: Context, userId: string, sessionId: string): Promise<void> {
    return submitAsMember(context, userId, sessionId, async () => ({type: 'askToJoin'}));
}

export function addParticipants(context: Context, hostId: string, sessionId: string, userIds: string[]): Promise<void> {
    return submitAsMember(context, hostId, sessionId, async (manager, state) => {
        requireHost(state, hostId);
        const members = await findEntrants(manager, state.groupId, candidateIdsOf(state));
        const entrants = members.filter(({userId}) => userIds.includes(userId));
        if (entrants.length < new Set(userIds).size) {
            throw new Refusal('conflict', 'Only members of the group can be added.');
        }
        return {type: 'add', entrants};
    });
}
