import {z} from 'zod';
import {countSchema, idSchema, instantSchema} from './fields';
import {restaurantLabelSchema, restaurantSchema} from './restaurants';
import {sessionSchema} from './sessions';

/** What every member of the group may know of a session. */
export const sessionSummarySchema = sessionSchema
    .pick({
        id: true,
        groupId: true,
        groupName: true,
        hostId: true,
        status: true,
        areaLabel: true,
        mealType: true,
        startedAt: true,
        endedAt: true,
    })
    .extend({
        participantIds: z.array(idSchema),
        joinRequestIds: z.array(idSchema),
        /** In the host's order. */
        matches: z.array(restaurantLabelSchema),
        decision: restaurantLabelSchema.nullable(),
    });
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const nearMatchSchema = z.object({restaurant: restaurantSchema, likes: countSchema});
export type NearMatch = z.infer<typeof nearMatchSchema>;

/** A session's outcome. Members who did not take part get no distances and no near-matches. */
export const recapSchema = z.object({
    session: sessionSummarySchema,
    matches: z.array(restaurantSchema),
    nearMatches: z.array(nearMatchSchema),
    /** The N of "liked by X of N". */
    countedParticipants: countSchema,
    decision: restaurantSchema.nullable(),
    canRate: z.boolean(),
});
export type Recap = z.infer<typeof recapSchema>;

/** A match that a group chose and this user has not rated. Home asks from `askFrom`, the next day in the area. */
export const ratingPromptSchema = z.object({
    sessionId: idSchema,
    groupId: idSchema,
    groupName: z.string(),
    restaurant: restaurantLabelSchema,
    askFrom: instantSchema,
});
export type RatingPrompt = z.infer<typeof ratingPromptSchema>;
