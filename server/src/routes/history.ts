import type {historyRoutes} from '@noshnod/contract';
import {listHidden, restoreHidden} from '../services/history/hiddenRestaurants';
import {listPastSessions} from '../services/history/listPastSessions';
import {listRatings} from '../services/ratings/listRatings';
import {rate} from '../services/ratings/rate';
import type {Handlers} from './Handlers';

export const historyHandlers: Handlers<Omit<typeof historyRoutes, 'getRecap'>> = {
    listPastSessions: (context, page, {userId}) => listPastSessions(context, userId, page),
    listRatings: (context, _, {userId}) => listRatings(context, userId),
    rate: (context, rating, {userId}) => rate(context, userId, rating),
    listHidden: (context, _, {userId}) => listHidden(context, userId),
    restoreHidden: (context, {restaurantId}, {userId}) => restoreHidden(context, userId, restaurantId),
};
