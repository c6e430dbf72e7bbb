import {timings, type DeckSearch} from '@noshnod/contract';
import Restaurant from '../../entities/Restaurant';
import Session from '../../entities/Session';
import {listFilters, type Filter} from '../../rules/candidates/filters';
import Refusal from '../../utils/Refusal';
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
export async function prepareFilters(
    context: Context,
    groupId: string | null,
    search: DeckSearch,
    now: Date,
): Promise<Filter[]> {
    checkOpenAt(search, now);
    const recentChains = search.somewhereNew && groupId ? await listRecentChains(context, groupId, now) : [];
    return listFilters(search, now, new Set(recentChains));
}
