import type {CoverageGap, DeckSearch} from '@noshnod/contract';
import type Restaurant from '../../entities/Restaurant';
import {centerOf} from '../../rules/candidates/centerOf';
import {orderDeck} from '../../rules/candidates/ordering';
import {scheduleOf} from '../../rules/hours/weeklyHours';
import {timeZoneAt} from '../../utils/geography/timeZoneAt';
import {visitInTurns} from '../../utils/scheduling/turns';
import type {Context} from '../Context';
import {chooseCandidates} from './chooseCandidates';
import {describeCoverageGap} from './coverage';
import {findCandidates} from './findCandidates';
import {findRestaurants} from './findRestaurants';
import {prepareFilters} from './prepareFilters';

export interface Deck {
    /** In the deck's order. */
    restaurants: Restaurant[];
    timeZone: string;
    coverageGap: CoverageGap | null;
}

/** With a group, the deck reflects its past choices, so the caller shows it only to a member. */
export async function dealDeck(context: Context, groupId: string | null, search: DeckSearch): Promise<Deck> {
    const {db, clock} = context;
    const center = centerOf(search);
    const filters = await prepareFilters(context, groupId, search);
    const withRatings = search.sort === 'rating' || search.minRating !== null;
    const candidates = await findCandidates(db, center, search.radiusKm, {withRatings});
    const chosenIds = (await chooseCandidates(candidates, filters, search)).map(({place}) => place.id);
    const restaurants = orderDeck(await findRestaurants(db.manager, chosenIds), search);
    // The reply needs these. Read all at once, sixty unfamiliar texts would hold up every other group's swipes.
    await visitInTurns(restaurants, place => scheduleOf(place, clock.now()));
    return {
        restaurants,
        timeZone: timeZoneAt(center),
        coverageGap: candidates.length === 0 ? await describeCoverageGap(db.manager, center) : null,
    };
}
