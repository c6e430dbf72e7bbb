import type {Rating as RatingInput} from '@noshnod/contract';
import type {EntityManager} from 'typeorm';
import Rating from '../../entities/Rating';
import Refusal from '../../utils/Refusal';
import {lockActingUser} from '../accounts/standing';
import type {Context} from '../Context';
import {changeRatings} from './changeRatings';
import {selectOwnMatches} from './ownMatches';

async function mayRate(manager: EntityManager, userId: string, restaurantId: string): Promise<boolean> {
    return (
        (await manager.existsBy(Rating, {userId, restaurantId})) ||
        selectOwnMatches(manager, userId).andWhere('match.restaurantId = :restaurantId', {restaurantId}).getExists()
    );
}

export async function rate(context: Context, userId: string, {restaurantId, stars}: RatingInput): Promise<void> {
    await context.db.transaction(async manager => {
        await lockActingUser(manager, userId);
        if (!(await mayRate(manager, userId, restaurantId))) {
            throw new Refusal('forbidden', 'You can rate a place once a session in which you matched on it has ended.');
        }
        const rating = {userId, restaurantId, stars, createdAt: context.clock.now()};
        await changeRatings(manager, [restaurantId], () => manager.upsert(Rating, rating, ['userId', 'restaurantId']));
    });
    context.connections.tell([userId], {type: 'account.changed'});
}
