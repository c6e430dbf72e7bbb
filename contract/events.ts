import {z} from 'zod';
import {clientIdSchema, idSchema, instantSchema, restaurantIdSchema} from './fields';
import {
    deadlinesSchema,
    decisionSchema,
    matchSchema,
    messageSchema,
    participantSchema,
    swipeSchema,
    totalSchema,
} from './sessions';

/** What changes in a session between two versions. */
export const sessionEventSchema = z.discriminatedUnion('type', [
    // These two reach only the account that swiped.
    z.object({type: z.literal('swipe.recorded'), swipe: swipeSchema}),
    z.object({type: z.literal('swipe.undone'), swipeClientId: clientIdSchema}),

    // These three hold absolute values of whatever changed, and may wait 100 ms.
    z.object({type: z.literal('totals.changed'), totals: z.array(totalSchema)}),
    z.object({type: z.literal('progress.changed'), participants: z.array(participantSchema)}),
    deadlinesSchema.extend({type: z.literal('deadlines.changed')}),

    matchSchema.extend({type: z.literal('match.created')}),
    z.object({type: z.literal('match.removed'), restaurantId: restaurantIdSchema}),
    z.object({type: z.literal('chat.message'), message: messageSchema}),
    z.object({
        type: z.literal('roster.changed'),
        hostId: idSchema,
        participants: z.array(participantSchema),
        joinRequestIds: z.array(idSchema),
    }),
    z.object({type: z.literal('decision.made'), decision: decisionSchema}),
    z.object({type: z.literal('session.ended'), endedAt: instantSchema}),
]);
export type SessionEvent = z.infer<typeof sessionEventSchema>;

export const notificationDataSchema = z.object({
    kind: z.enum(['session', 'match', 'chat', 'decision']),
    groupId: idSchema,
    sessionId: idSchema,
});
export type NotificationData = z.infer<typeof notificationDataSchema>;

/** What an account hears on every socket, whatever it has subscribed to. */
export const userEventSchema = z.discriminatedUnion('type', [
    // This account has become a participant: at Start, or when the host adds it.
    z.object({type: z.literal('session.started'), groupId: idSchema, sessionId: idSchema}),
    // A session's setup, roster, decision or status changed. Every member of the group hears it.
    z.object({type: z.literal('session.changed'), groupId: idSchema, sessionId: idSchema}),
    // A group's name, code or members changed, or a member's profile did.
    z.object({type: z.literal('group.changed'), groupId: idSchema}),
    z.object({type: z.literal('group.removed'), groupId: idSchema}),
    z.object({type: z.literal('friends.changed')}),
    z.object({type: z.literal('invitations.changed')}),
    // This account's profile, settings, ratings, hidden places or blocks changed.
    z.object({type: z.literal('account.changed')}),
    z.object({type: z.literal('notification'), title: z.string(), body: z.string(), data: notificationDataSchema}),
]);
export type UserEvent = z.infer<typeof userEventSchema>;
