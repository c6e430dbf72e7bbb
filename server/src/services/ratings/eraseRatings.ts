import type {EntityManager} from 'typeorm';
import Rating from '../../entities/Rating';
import {changeRatings} from './changeRatings';

/** Within a transaction, takes a user's ratings out of every average. */
export async function eraseRatings(manager: EntityManager, userId: string): Promise<void> {
    const restaurantIds = (await manager.findBy(Rating, {userId})).map(({restaurantId}) => restaurantId);
    await changeRatings(manager, restaurantIds, () => manager.delete(Rating, {userId}));
}
