import type {RouteReply} from '@noshnod/contract';
import HiddenRestaurant from '../../entities/HiddenRestaurant';
import Restaurant from '../../entities/Restaurant';
import {toRestaurantLabel} from '../../factories/restaurantReply';
import type {Context} from '../Context';

/** Most recently hidden first. */
export async function listHidden({db}: Context, userId: string): Promise<RouteReply<'listHidden'>> {
    const places = await db
        .createQueryBuilder(Restaurant, 'place')
        .innerJoin(HiddenRestaurant, 'hidden', 'hidden.restaurantId = place.id')
        .where('hidden.userId = :userId', {userId})
        .orderBy({'hidden.hiddenAt': 'DESC', 'place.id': 'ASC'})
        .getMany();
    return {restaurants: places.map(place => ({...toRestaurantLabel(place), address: place.address}))};
}

export async function restoreHidden({db, connections}: Context, userId: string, restaurantId: string): Promise<void> {
    await db.manager.delete(HiddenRestaurant, {userId, restaurantId});
    connections.tell([userId], {type: 'account.changed'});
}
