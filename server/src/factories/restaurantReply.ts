import type {Restaurant as RestaurantReply, RestaurantLabel} from '@noshnod/contract';
import type Restaurant from '../entities/Restaurant';
import {greatCircleKm, type Point} from '../rules/geometry';
import {scheduleOf} from '../rules/hours/weeklyHours';

export function toRestaurantLabel({id, name, kind, cuisine, isSample}: RestaurantLabel): RestaurantLabel {
    return {id, name, kind, cuisine, isSample};
}

/** Give `center` only for someone who may know it: distances give it away. */
export function toRestaurantReply(place: Restaurant, {now, center}: {now: Date; center?: Point}): RestaurantReply {
    return {
        id: place.id,
        name: place.name,
        kind: place.kind,
        lat: place.lat,
        lon: place.lon,
        cuisine: place.cuisine,
        diets: place.diets,
        priceLevel: place.priceLevel,
        phone: place.phone,
        website: place.website,
        menuUrl: place.menuUrl,
        openingHours: place.openingHours,
        schedule: scheduleOf(place, now),
        address: place.address,
        avgRating: place.avgRating,
        ratingCount: place.ratingCount,
        isSample: place.isSample,
        distanceKm: center ? greatCircleKm(center, place) : null,
    };
}
