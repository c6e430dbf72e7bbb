import {z} from 'zod';
import {idSchema, restaurantIdSchema} from '../fields';
import {ratingPromptSchema, recapSchema, sessionSummarySchema} from '../history';
import {ratingSchema, restaurantLabelSchema} from '../restaurants';
import {inGroup} from './groups';
import {nothing, type RouteTable} from './route';
import {inSession} from './sessions';

export const historyRoutes = {
    listPastSessions: {
        method: 'GET',
        path: '/groups/:groupId/sessions',
        // Newest first. `before` is the last session of the previous page.
        input: inGroup.extend({before: idSchema.optional()}),
        reply: z.object({sessions: z.array(sessionSummarySchema), hasMore: z.boolean()}),
    },
    getRecap: {method: 'GET', path: '/sessions/:sessionId', input: inSession, reply: recapSchema},
    listRatings: {
        method: 'GET',
        path: '/ratings',
        input: nothing,
        reply: z.object({ratings: z.array(ratingSchema), prompts: z.array(ratingPromptSchema)}),
    },
    rate: {method: 'PUT', path: '/ratings', input: ratingSchema, reply: nothing},
    listHidden: {
        method: 'GET',
        path: '/hidden-restaurants',
        input: nothing,
        reply: z.object({restaurants: z.array(restaurantLabelSchema.extend({address: z.string().nullable()}))}),
    },
    restoreHidden: {
        method: 'DELETE',
        path: '/hidden-restaurants',
        input: z.object({restaurantId: restaurantIdSchema}),
        reply: nothing,
    },
} as const satisfies RouteTable;
