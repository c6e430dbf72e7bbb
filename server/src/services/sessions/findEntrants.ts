import type {EntityManager} from 'typeorm';
import type HiddenRestaurant from '../../entities/HiddenRestaurant';
import type {Entrant} from '../../rules/session/Command';

/** Reads which of the candidates each of these users has hidden by now. */
export async function findEntrants(
    manager: EntityManager,
    userIds: readonly string[],
    candidateIds: readonly string[],
): Promise<Entrant[]> {
    const hidden = await manager.query<HiddenRestaurant[]>(
        'SELECT "userId", "restaurantId" FROM hidden_restaurants WHERE "userId" = ANY($1) AND "restaurantId" = ANY($2)',
        [userIds, candidateIds],
    );
    return [...new Set(userIds)].map(userId => ({
        userId,
        hiddenIds: hidden.filter(row => row.userId === userId).map(row => row.restaurantId),
    }));
}
