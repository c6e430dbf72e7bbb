import type {RatingPrompt, RestaurantLabel, RouteReply} from '@noshnod/contract';
import uniqBy from 'lodash/uniqBy';
import {DateTime} from 'luxon';
import Group from '../../entities/Group';
import Rating from '../../entities/Rating';
import Restaurant from '../../entities/Restaurant';
import {toRestaurantLabel} from '../../factories/restaurantReply';
import type {Context} from '../Context';
import {selectOwnMatches} from './ownMatches';

const PROMPT_DAYS = 7;

/** A match that the group chose. */
interface Visit extends Pick<RatingPrompt, 'sessionId' | 'groupId' | 'groupName'> {
    place: RestaurantLabel;
    timeZone: string;
    mealAt: Date;
}

/** Newest first. */
function listRecentVisits({db, clock}: Context, userId: string): Promise<Visit[]> {
    const since = DateTime.fromJSDate(clock.now()).minus({days: PROMPT_DAYS}).toJSDate();
    return selectOwnMatches(db.manager, userId)
        .innerJoin(Group, 'group', 'group.id = session.groupId')
        .innerJoin(Restaurant, 'place', 'place.id = match.restaurantId')
        .select('session.id', 'sessionId')
        .addSelect('group.id', 'groupId')
        .addSelect('group.name', 'groupName')
        .addSelect('to_json(place)', 'place')
        .addSelect('session.timeZone', 'timeZone')
        .addSelect('greatest(session.decidedAt, session.openAt)', 'mealAt')
        .andWhere('match.restaurantId = session.decidedRestaurantId AND session.decidedAt > :since', {since})
        .orderBy('session.decidedAt', 'DESC')
        .getRawMany();
}

function toPrompt({place, timeZone, mealAt, ...origin}: Visit): RatingPrompt {
    const nextDay = DateTime.fromJSDate(mealAt, {zone: timeZone}).plus({days: 1}).startOf('day');
    return {...origin, restaurant: toRestaurantLabel(place), askFrom: nextDay.toJSDate().toISOString()};
}

export async function listRatings(context: Context, userId: string): Promise<RouteReply<'listRatings'>> {
    const [ratings, visits] = await Promise.all([
        context.db.manager.findBy(Rating, {userId}),
        listRecentVisits(context, userId),
    ]);
    const prompts = uniqBy(visits, ({place}) => place.id)
        .filter(({place}) => !ratings.some(({restaurantId}) => restaurantId === place.id))
        .map(toPrompt);
    return {ratings: ratings.map(({restaurantId, stars}) => ({restaurantId, stars})), prompts};
}
