import {timings, type DeckSearch} from '@noshnod/contract';
import Restaurant from '../../entities/Restaurant';
import Session from '../../entities/Session';
import type {Candidate} from '../../rules/candidates/Candidate';
import {listFilters, type Filter} from '../../rules/candidates/filters';
import {nearestFirst} from '../../rules/candidates/ordering';
import Shortlist from '../../rules/candidates/Shortlist';
import Refusal from '../../utils/Refusal';
import {visitInTurns} from '../../utils/turns';
import type {Context} from '../Context';

/** For a phone whose clock is off, and a host who lingers over the form. */
const OPEN_AT_GRACE_MS = 15 * 60_000;

function checkOpenAt({openAt}: DeckSearch, now: Date): void {
    const aheadMs = openAt === null ? 0 : Date.parse(openAt) - now.getTime();
    if (aheadMs < -OPEN_AT_GRACE_MS || aheadMs > timings.openAtHorizonMs + OPEN_AT_GRACE_MS) {
        throw new Refusal('invalid_input', 'Choose an "Open at" time in the next 24 hours.');
    }
}

async function listRecentChains({db}: Context, groupId: string, now: Date): Promise<string[]> {
    const places = await db
        .createQueryBuilder(Session, 'session')
        .innerJoin(Restaurant, 'place', 'place.id = session.decidedRestaurantId')
        .select('place.chainKey', 'chainKey')
        .where('session.groupId = :groupId', {groupId})
        .andWhere('session.decidedAt > :since', {since: new Date(now.getTime() - timings.somewhereNewMs)})
        .getRawMany<Pick<Restaurant, 'chainKey'>>();
    return places.map(({chainKey}) => chainKey);
}

/** `groupId` is null for a search that belongs to no group. */
export async function prepareFilters(context: Context, groupId: string | null, search: DeckSearch): Promise<Filter[]> {
    const now = context.clock.now();
    checkOpenAt(search, now);
    const recentChains = search.somewhereNew && groupId ? await listRecentChains(context, groupId, now) : [];
    return listFilters(search, now, new Set(recentChains));
}

/** Works in turns, because the first late-night search of a day reads the hours of a thousand places. */
export async function chooseCandidates(
    candidates: readonly Candidate[],
    filters: readonly Filter[],
    search: DeckSearch,
): Promise<Candidate[]> {
    const shortlist = new Shortlist(filters, search);
    await visitInTurns(
        nearestFirst(candidates),
        candidate => shortlist.offer(candidate),
        () => shortlist.isSettled,
    );
    return shortlist.choose();
}
