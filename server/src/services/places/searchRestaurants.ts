import type {Restaurant, RouteInput} from '@noshnod/contract';
import {toRestaurantReply} from '../../factories/restaurantReply';
import type {Context} from '../Context';
import {dealDeck} from './dealDeck';

/** The deck that a session with these choices would get. */
export async function searchRestaurants(
    context: Context,
    query: RouteInput<'searchRestaurants'>,
): Promise<Restaurant[]> {
    const {lat, lon, maxDistanceKm = null, minRating = null, openAt = null, ...choices} = query;
    const search = {...choices, centerLat: lat, centerLon: lon, maxDistanceKm, minRating, openAt, somewhereNew: false};
    const {restaurants} = await dealDeck(context, null, search);
    const view = {now: context.clock.now(), center: {lat, lon}};
    return restaurants.map(place => toRestaurantReply(place, view));
}
