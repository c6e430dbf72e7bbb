import {z} from 'zod';
import {
    countSchema,
    instantSchema,
    latitudeSchema,
    longitudeSchema,
    optionalText,
    queryList,
    queryNumber,
    requiredText,
} from './fields';
import {limits} from './limits';
import {areaSchema, dietSchema, priceLevelSchema} from './restaurants';

export const sortSchema = z.enum(['distance', 'rating', 'name']);
export type Sort = z.infer<typeof sortSchema>;

export const mealTypeSchema = z.enum(['any', 'breakfast', 'lunch', 'dinner']);
export type MealType = z.infer<typeof mealTypeSchema>;

export const areaKindSchema = z.enum(['text', 'zip', 'location']);
export type AreaKind = z.infer<typeof areaKindSchema>;

const cuisineSchema = requiredText(60, 'Name a cuisine.');
const radiusSchema = z.number().min(limits.minRadiusKm).max(limits.maxRadiusKm);
const maxDistanceSchema = z.number().positive().max(limits.maxRadiusKm);
const minRatingSchema = z.number().min(1).max(5);

/** Everything that decides which places are in a deck. */
export const deckSearchSchema = z.object({
    centerLat: latitudeSchema,
    centerLon: longitudeSchema,
    radiusKm: radiusSchema.int(),
    cuisines: z.array(cuisineSchema).max(limits.cuisinesPerFilter).default([]),
    diets: z.array(dietSchema).max(dietSchema.options.length).default([]),
    priceLevels: z.array(priceLevelSchema).max(4).default([]),
    maxDistanceKm: maxDistanceSchema.nullable().default(null),
    minRating: minRatingSchema.nullable().default(null),
    openNow: z.boolean().default(false),
    /** A time in the next 24 hours, which replaces `openNow`. */
    openAt: instantSchema.nullable().default(null),
    somewhereNew: z.boolean().default(false),
    sort: sortSchema.default('distance'),
    mealType: mealTypeSchema.default('any'),
});
export type DeckSearch = z.infer<typeof deckSearchSchema>;

export const sessionSetupSchema = deckSearchSchema.extend({
    areaKind: areaKindSchema,
    areaLabel: requiredText(limits.areaLength, 'Choose an area.'),
    favoritesFirst: z.boolean().default(false),
    note: optionalText(limits.noteLength).nullable().default(null),
});
export type SessionSetup = z.infer<typeof sessionSetupSchema>;

/** A group's last choices. A current location is never passed on, so its `area` is null. */
export const lastSetupSchema = sessionSetupSchema
    .omit({note: true, openAt: true, areaLabel: true, centerLat: true, centerLon: true})
    .extend({area: areaSchema.nullable()});
export type LastSetup = z.infer<typeof lastSetupSchema>;

export const restaurantQuerySchema = z.object({
    lat: queryNumber(latitudeSchema),
    lon: queryNumber(longitudeSchema),
    radiusKm: queryNumber(radiusSchema),
    cuisines: queryList(cuisineSchema, limits.cuisinesPerFilter),
    diets: queryList(dietSchema, dietSchema.options.length),
    priceLevels: queryList(queryNumber(priceLevelSchema), 4),
    maxDistanceKm: queryNumber(maxDistanceSchema).optional(),
    minRating: queryNumber(minRatingSchema).optional(),
    openNow: z.stringbool().default(false),
    openAt: instantSchema.optional(),
    sort: sortSchema.default('distance'),
    mealType: mealTypeSchema.default('any'),
});

export const filterNameSchema = z.enum([
    'cuisines',
    'diets',
    'priceLevels',
    'maxDistanceKm',
    'minRating',
    'openNow',
    'openAt',
    'somewhereNew',
]);
export type FilterName = z.infer<typeof filterNameSchema>;

/** Says that the data has no place at all within the radius, and names the nearest area where it has some. */
export const coverageGapSchema = z.object({nearestArea: areaSchema.nullable()});
export type CoverageGap = z.infer<typeof coverageGapSchema>;

export const deckPreviewSchema = z.object({
    /** How many cards Start would deal. */
    count: countSchema,
    /** At zero: the filters whose removal would bring places back, most helpful first. */
    blamedFilters: z.array(filterNameSchema),
    /** The cuisines in range, most common first. */
    cuisines: z.array(z.object({id: z.string(), count: countSchema})),
    /** How many places are in range, and how many of them have each field that a filter demands. */
    inRange: z.object({total: countSchema, priced: countSchema, rated: countSchema, withDiet: countSchema}),
    timeZone: z.string(),
    coverageGap: coverageGapSchema.nullable(),
});
export type DeckPreview = z.infer<typeof deckPreviewSchema>;
