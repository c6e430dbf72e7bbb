import {rankNearMatches, type Recap, type Restaurant} from '@noshnod/contract';
import Membership from '../../entities/Membership';
import Session from '../../entities/Session';
import {toRestaurantReply} from '../../factories/restaurantReply';
import {centerOf} from '../../rules/candidates/centerOf';
import {sortFrom} from '../../rules/candidates/ordering';
import {notInSession} from '../../rules/session/guards';
import {seatOf} from '../../rules/session/SessionState';
import {countedParticipants, likesOn} from '../../rules/session/tally';
import type {Context} from '../Context';
import {findRestaurants} from '../places/findRestaurants';
import {summarizeSessions} from './summarizeSessions';

function findMembersSession({db}: Context, userId: string, sessionId: string): Promise<Session | null> {
    return db
        .createQueryBuilder(Session, 'session')
        .innerJoin(Membership, 'membership', 'membership.groupId = session.groupId')
        .where('session.id = :sessionId AND membership.userId = :userId', {sessionId, userId})
        .getOne();
}

/** A session's outcome, as far as this member of its group may know it. */
export async function getRecap(context: Context, userId: string, sessionId: string): Promise<Recap> {
    const {manager} = context.db;
    const session = await findMembersSession(context, userId, sessionId);
    const [summary] = session ? await summarizeSessions(manager, [session]) : [];
    if (!session || !summary) {
        throw notInSession();
    }
    const state = await context.sessions.read(sessionId);
    const tookPart = seatOf(state, userId) !== undefined;
    const likedIds = state.cards.filter(({likes}) => likes > 0).map(({restaurantId}) => restaurantId);
    const shownIds = summary.decision ? [...likedIds, summary.decision.id] : likedIds;

    const center = tookPart ? centerOf(session) : undefined;
    const now = context.clock.now();
    const places = sortFrom(center, await findRestaurants(manager, shownIds), session.sort).map(place =>
        toRestaurantReply(place, {now, center}),
    );
    const isMatch = ({id}: Restaurant): boolean => summary.matches.some(match => match.id === id);
    const counted = countedParticipants(state).length;
    return {
        session: summary,
        matches: places.filter(isMatch),
        nearMatches: tookPart ? rankNearMatches(places, ({id}) => likesOn(state, id), counted) : [],
        countedParticipants: counted,
        decision: places.find(({id}) => id === summary.decision?.id) ?? null,
        canRate: tookPart && session.status === 'ended',
    };
}
