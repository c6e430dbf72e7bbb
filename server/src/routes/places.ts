import type {placeRoutes} from '@noshnod/contract';
import {previewDeck} from '../services/places/previewDeck';
import {searchAreas} from '../services/places/searchAreas';
import {searchRestaurants} from '../services/places/searchRestaurants';
import {labelLocation} from '../services/places/towns';
import type {Handlers} from './Handlers';

export const placeHandlers: Handlers<typeof placeRoutes> = {
    searchAreas: async (context, {q}) => ({areas: await searchAreas(context, q)}),
    labelLocation: async (context, point) => ({label: await labelLocation(context, point)}),
    previewDeck: (context, {groupId, ...search}, {userId}) => previewDeck(context, userId, groupId, search),
    searchRestaurants: async (context, query) => ({restaurants: await searchRestaurants(context, query)}),
};
