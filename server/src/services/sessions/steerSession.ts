import type {Command} from '../../rules/session/Command';
import {candidateIdsOf, participantIdsOf} from '../../rules/session/SessionState';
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
    const entrants = await findEntrants(context.db.manager, participantIdsOf(state), candidateIdsOf(state));
    const hiddenIds = entrants.flatMap(entrant => entrant.hiddenIds);
    await steerSession(context, userId, sessionId, {type: 'draw', roll: Math.random(), hiddenIds});
}
