import type {historyRoutes} from '@noshnod/contract';
import {getRecap} from '../services/history/getRecap';
import {listHidden, restoreHidden} from '../services/history/hiddenRestaurants';
import {listPastSessions} from '../services/history/listPastSessions';
import {listRatings} from '../services/ratings/listRatings';
import {rate} from '../services/ratings/rate';
import type {Handlers} from './Handlers';

export const historyHandlers: Handlers<typeof historyRoutes> = {
    listPastSessions: (context, page, {userId}) => listPastSessions(context, userId, page),
    getRecap: (context, {sessionId}, {userId}) => getRecap(context, userId, sessionId),
    listRatings: (context, _, {userId}) => listRatings(context, userId),
    rate: (context, rating, {userId}) => rate(context, userId, rating),
    listHidden: (context, _, {userId}) => listHidden(context, userId),
    restoreHidden: (context, {restaurantId}, {userId}) => restoreHidden(context, userId, restaurantId),
};
