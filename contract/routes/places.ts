import {z} from 'zod';
import {requiredText} from '../fields';
import {limits} from '../limits';
import {areaSchema, restaurantSchema} from '../restaurants';
import {deckPreviewSchema, deckSearchSchema, restaurantQuerySchema} from '../setup';
import {inGroup} from './groups';
import type {RouteTable} from './route';

export const placeRoutes = {
    searchAreas: {
        method: 'GET',
        path: '/areas',
        input: z.object({q: requiredText(limits.areaLength, 'Type a city, an area or a ZIP code.')}),
        reply: z.object({areas: z.array(areaSchema)}),
    },
    // This and the preview are POSTs, to keep a phone's position out of the logs of proxies.
    labelLocation: {
        method: 'POST',
        path: '/areas/label',
        input: areaSchema.omit({label: true}),
        reply: areaSchema.pick({label: true}),
    },
    previewDeck: {
        method: 'POST',
        path: '/groups/:groupId/deck-preview',
        input: inGroup.extend(deckSearchSchema.shape),
        reply: deckPreviewSchema,
    },
    searchRestaurants: {
        method: 'GET',
        path: '/restaurants',
        input: restaurantQuerySchema,
        reply: z.object({restaurants: z.array(restaurantSchema)}),
    },
} as const satisfies RouteTable;
