import type {CoverageGap, DeckSearch} from '@noshnod/contract';
import type Restaurant from '../../entities/Restaurant';
import type {Candidate} from '../../rules/candidates/Candidate';
import {centerOf} from '../../rules/candidates/centerOf';
import {orderDeck} from '../../rules/candidates/ordering';
import {scheduleOf} from '../../rules/hours/weeklyHours';
import {timeZoneAt} from '../../utils/geography/timeZoneAt';
import {visitInTurns} from '../../utils/scheduling/turns';
import type {Context} from '../Context';
import {chooseCandidates} from './chooseCandidates';
import {describeCoverageGap} from './coverage';
import {findCandidates, readEdition} from './findCandidates';
import {findRestaurants} from './findRestaurants';
import {prepareFilters} from './prepareFilters';
import {readsRatings, recallOrChoose} from './recentChoices';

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
    const now = clock.now();
    const filters = await prepareFilters(context, groupId, search, now);
    const edition = await readEdition(db);
    const findInRange = (): Promise<Candidate[]> =>
        findCandidates(db, edition, center, search.radiusKm, {withRatings: readsRatings(search)});
    const chosenIds = await recallOrChoose(edition, search, now, async () =>
        chooseCandidates(await findInRange(), filters, search),
    );
    const isCovered = chosenIds.length > 0 || (await findInRange()).length > 0;
    const restaurants = orderDeck(await findRestaurants(db.manager, chosenIds), search);
    // The reply needs these. Read all at once, sixty unfamiliar texts would hold up every other group's swipes.
    await visitInTurns(restaurants, place => scheduleOf(place, now));
    return {
        restaurants,
        timeZone: timeZoneAt(center),
        coverageGap: isCovered ? null : await describeCoverageGap(db.manager, center),
    };
}
