import {Any, type EntityManager} from 'typeorm';
import Restaurant from '../../entities/Restaurant';

/** Within a transaction, makes a change to these restaurants' ratings and brings their averages up to date. */
export async function changeRatings(
    manager: EntityManager,
    restaurantIds: string[],
    change: () => Promise<unknown>,
): Promise<void> {
    const where = {id: Any(restaurantIds)};
    // Without the lock, two people who rate together would each leave the other out of the average.
    await manager.find(Restaurant, {select: {id: true}, where, order: {id: 'ASC'}, lock: {mode: 'for_no_key_update'}});
    await change();
    await manager.update(Restaurant, where, {
        avgRating: () => '(SELECT round(avg(stars), 1) FROM ratings WHERE "restaurantId" = restaurants.id)',
        ratingCount: () => '(SELECT count(*) FROM ratings WHERE "restaurantId" = restaurants.id)',
    });
}
