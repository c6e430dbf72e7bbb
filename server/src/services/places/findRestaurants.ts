import type {EntityManager} from 'typeorm';
import type Restaurant from '../../entities/Restaurant';

/** In no order, and with those that left the dataset. Plain rows take half the time of hydrated ones. */
export async function findRestaurants(manager: EntityManager, ids: readonly string[]): Promise<Restaurant[]> {
    return manager.query('SELECT * FROM restaurants WHERE id = ANY($1)', [ids]);
}
