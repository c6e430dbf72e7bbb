import {z} from 'zod';
import {countSchema, latitudeSchema, longitudeSchema, restaurantIdSchema} from './fields';

export const dietSchema = z.enum(['vegetarian', 'vegan', 'halal', 'kosher', 'gluten_free']);
export type Diet = z.infer<typeof dietSchema>;

export const eateryKindSchema = z.enum(['restaurant', 'cafe', 'fast_food', 'food_court', 'pub', 'ice_cream']);
export type EateryKind = z.infer<typeof eateryKindSchema>;

export const priceLevelSchema = z.int().min(1).max(4);
const starsSchema = z.int().min(1).max(5);

/**
 * When a place is open between `from`, today's midnight in its time zone, and `until`, eight days later. Times are
 * epoch milliseconds. Intervals are sorted and never touch; the first may start before `from` and the last end after
 * `until`. Outside that window nothing is known.
 */
export const scheduleSchema = z.object({
    timeZone: z.string(),
    from: z.number(),
    until: z.number(),
    intervals: z.array(z.tuple([z.number(), z.number()])),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const restaurantSchema = z.object({
    id: restaurantIdSchema,
    name: z.string(),
    kind: eateryKindSchema,
    lat: latitudeSchema,
    lon: longitudeSchema,
    cuisine: z.array(z.string()),
    diets: z.array(dietSchema),
    priceLevel: priceLevelSchema.nullable(),
    phone: z.string().nullable(),
    website: z.string().nullable(),
    menuUrl: z.string().nullable(),
    openingHours: z.string().nullable(),
    /** Null when the hours are missing or unreadable. */
    schedule: scheduleSchema.nullable(),
    address: z.string().nullable(),
    avgRating: z.number().nullable(),
    ratingCount: countSchema,
    isSample: z.boolean(),
    /** Null outside a search, and for someone who may not know the search's center. */
    distanceKm: z.number().nullable(),
});
export type Restaurant = z.infer<typeof restaurantSchema>;

/** Enough to name and illustrate a place in a list. */
export const restaurantLabelSchema = restaurantSchema.pick({
    id: true,
    name: true,
    kind: true,
    cuisine: true,
    isSample: true,
});
export type RestaurantLabel = z.infer<typeof restaurantLabelSchema>;

export const ratingSchema = z.object({restaurantId: restaurantIdSchema, stars: starsSchema});
export type Rating = z.infer<typeof ratingSchema>;

export const areaSchema = z.object({label: z.string(), lat: latitudeSchema, lon: longitudeSchema});
export type Area = z.infer<typeof areaSchema>;
