import type {CoverageGap, DeckSearch} from '@noshnod/contract';
import type Restaurant from '../../entities/Restaurant';
import {centerOf} from '../../rules/candidates/centerOf';
import {orderDeck} from '../../rules/candidates/ordering';
import {timeZoneAt} from '../../utils/timeZoneAt';
import type {Context} from '../Context';
import {describeCoverageGap} from './describeCoverageGap';
import {findCandidates} from './findCandidates';
import {findRestaurants} from './findRestaurants';
import {chooseCandidates, prepareFilters} from './searchPlaces';

export interface Deck {
    /** In the deck's order. */
    restaurants: Restaurant[];
    timeZone: string;
    coverageGap: CoverageGap | null;
}

/** The caller checks that the user belongs to the group, if there is one. */
export async function dealDeck(context: Context, groupId: string | null, search: DeckSearch): Promise<Deck> {
    const {db} = context;
    const center = centerOf(search);
    const filters = await prepareFilters(context, groupId, search);
    const withRatings = search.sort === 'rating' || search.minRating !== null;
    const candidates = await findCandidates(db, center, search.radiusKm, {withRatings});
    const chosenIds = (await chooseCandidates(candidates, filters, search)).map(({place}) => place.id);
    return {
        restaurants: orderDeck(await findRestaurants(db.manager, chosenIds), search),
        timeZone: timeZoneAt(center),
        coverageGap: candidates.length === 0 ? await describeCoverageGap(db.manager, center) : null,
    };
}
