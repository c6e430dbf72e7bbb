import {z} from 'zod';
import {problemSchema} from './errors';
import {sessionEventSchema, userEventSchema} from './events';
import {clientIdSchema, countSchema, idSchema} from './fields';
import {messageTextSchema, snapshotSchema, swipeSchema} from './sessions';

export const SOCKET_PATH = '/socket';

export const closeCodes = {
    shuttingDown: 1001,
    binaryFrame: 1003,
    frameTooLarge: 1009,
    /** Nothing unanswered was refused: connect again and resend it. */
    tryAgainLater: 1013,
    /** The access token is missing, wrong, expired or revoked. */
    unauthorized: 4401,
    tooManySockets: 4429,
} as const;

const addressed = {clientId: clientIdSchema, sessionId: idSchema};

/** What goes through a phone's outbox. Each takes effect once, however often it is sent. */
export const operationSchema = z.discriminatedUnion('type', [
    swipeSchema
        .extend({type: z.literal('swipe'), ...addressed})
        .refine(swipe => !swipe.hide || swipe.decision === 'pass', 'Only a pass can hide a place.'),
    z.object({type: z.literal('undo'), ...addressed, swipeClientId: clientIdSchema}),
    z.object({type: z.literal('chat.send'), ...addressed, text: messageTextSchema}),
]);
export type Operation = z.infer<typeof operationSchema>;

export const clientFrameSchema = z.discriminatedUnion('type', [
    // The first frame of every socket.
    z.object({type: z.literal('hello'), accessToken: z.string().max(2000), deviceToken: clientIdSchema.optional()}),
    // Answered by a snapshot, also when already subscribed, and also for an ended session.
    z.object({type: z.literal('subscribe'), sessionId: idSchema}),
    z.object({type: z.literal('unsubscribe'), sessionId: idSchema}),
    ...operationSchema.options,
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export const answerSchema = z.discriminatedUnion('status', [
    // `version` is a version of the session that holds the operation's effect.
    z.object({status: z.literal('accepted'), clientId: clientIdSchema, version: countSchema}),
    z.object({status: z.literal('refused'), clientId: clientIdSchema, error: problemSchema}),
]);
export type Answer = z.infer<typeof answerSchema>;

export const updateSchema = z.object({
    type: z.literal('update'),
    sessionId: idSchema,
    fromVersion: countSchema,
    toVersion: countSchema,
    events: z.array(sessionEventSchema),
    answers: z.array(answerSchema),
});
export type Update = z.infer<typeof updateSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
    // The answer to `hello`. `serverTime` is in epoch milliseconds.
    z.object({type: z.literal('ready'), serverTime: z.number(), activeSessionIds: z.array(idSchema)}),
    // The server may have missed some of this account's news, so whatever the phone has read may be out of date.
    z.object({type: z.literal('resync'), activeSessionIds: z.array(idSchema)}),
    // Each subscription gets an `update` just before it, so that a phone notices a lost last frame.
    z.object({type: z.literal('heartbeat'), serverTime: z.number()}),
    // The answer to `subscribe`. It also comes unasked, for a change that events cannot describe.
    z.object({type: z.literal('snapshot'), snapshot: snapshotSchema}),
    updateSchema,
    // Answers for a session that this socket has not subscribed to.
    z.object({type: z.literal('answers'), answers: z.array(answerSchema)}),
    // This account may not see the session, or no longer.
    z.object({type: z.literal('unsubscribed'), sessionId: idSchema, error: problemSchema}),
    // A frame could not be read, and named no operation to refuse.
    z.object({type: z.literal('error'), error: problemSchema}),
    ...userEventSchema.options,
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
