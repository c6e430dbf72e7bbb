import type {Command} from '../../rules/session/Command';
import {candidateIdsOf, seatOf} from '../../rules/session/SessionState';
import type {Context} from '../Context';
import {findEntrants} from './findEntrants';

/** For commands that need nothing but the session. The rules check who may give them. */
export async function steerSession(
    {writer}: Context,
    userId: string,
    sessionId: string,
    command: Command,
): Promise<void> {
    await writer.submit(sessionId, {userId, command});
}

export async function drawDecision(context: Context, userId: string, sessionId: string): Promise<void> {
    const state = await context.sessions.read(sessionId);
    const members = await findEntrants(context.db.manager, state.groupId, candidateIdsOf(state));
    const hiddenIds = members.filter(member => seatOf(state, member.userId)).flatMap(member => member.hiddenIds);
    await steerSession(context, userId, sessionId, {type: 'draw', roll: Math.random(), hiddenIds});
}
