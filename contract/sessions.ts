import {z} from 'zod';
import {personSchema} from './accounts';
import {clientIdSchema, countSchema, idSchema, instantSchema, requiredText, restaurantIdSchema} from './fields';
import {limits} from './limits';
import {restaurantSchema} from './restaurants';
import {coverageGapSchema, sessionSetupSchema} from './setup';

export const sessionStatusSchema = z.enum(['setup', 'active', 'ended']);
export type SessionStatus = z.infer<typeof sessionStatusSchema>;

export const swipeSchema = z.object({
    clientId: clientIdSchema,
    restaurantId: restaurantIdSchema,
    decision: z.enum(['like', 'pass']),
    /** "Don't suggest again", which only a pass can be. */
    hide: z.boolean().default(false),
});
export type Swipe = z.infer<typeof swipeSchema>;

export const matchSchema = z.object({restaurantId: restaurantIdSchema, matchedAt: instantSchema});

/** Swipes on one card by the participants who count. `passes` is sent only when favorites come first. */
export const totalSchema = z.object({
    restaurantId: restaurantIdSchema,
    likes: countSchema,
    passes: countSchema.optional(),
});
export type Total = z.infer<typeof totalSchema>;

export const participantSchema = z.object({
    userId: idSchema,
    progress: z.enum(['notStarted', 'swiping', 'done']),
    /** The host went on without them: they stay in the session, but do not count toward matches and totals. */
    dropped: z.boolean(),
    /** From when the host may drop them. Rounded up, so that it does not tie a person to a change in the totals. */
    droppableAt: instantSchema,
});
export type Participant = z.infer<typeof participantSchema>;

export const deadlinesSchema = z.object({
    /** When the session ends by itself. */
    endsAt: instantSchema,
    /** From when any participant may take over as host. */
    takeOverAt: instantSchema,
});

export const decisionSchema = z.object({
    restaurantId: restaurantIdSchema,
    decidedAt: instantSchema,
    drawn: z.boolean(),
});
export type Decision = z.infer<typeof decisionSchema>;

export const messageTextSchema = requiredText(limits.messageLength, 'Type a message.');

export const messageSchema = z.object({
    /** Rises within a session, and gives the order. */
    id: countSchema,
    sessionId: idSchema,
    senderId: idSchema,
    text: z.string(),
    sentAt: instantSchema,
    clientId: clientIdSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** Oldest first. */
export const messagePageSchema = z.object({messages: z.array(messageSchema), hasOlderMessages: z.boolean()});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const sessionSchema = sessionSetupSchema.extend({
    ...deadlinesSchema.shape,
    /** Null only in an ended session that was centered on the current location of an account since deleted. */
    centerLat: sessionSetupSchema.shape.centerLat.nullable(),
    centerLon: sessionSetupSchema.shape.centerLon.nullable(),
    id: idSchema,
    groupId: idSchema,
    groupName: z.string(),
    hostId: idSchema,
    status: sessionStatusSchema,
    timeZone: z.string(),
    coverageGap: coverageGapSchema.nullable(),
    decision: decisionSchema.nullable(),
    startedAt: instantSchema,
    endedAt: instantSchema.nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

/** All that one participant may know of a session at one version. */
export const snapshotSchema = z.object({
    version: countSchema,
    session: sessionSchema,
    /** Longest-standing first. */
    participants: z.array(participantSchema),
    /** Members outside the session who asked to be added. */
    joinRequestIds: z.array(idSchema),
    /** Names for the group's members and for everyone who took part. */
    people: z.array(personSchema),
    /** In the deck's order, with those that this participant had hidden. */
    candidates: z.array(restaurantSchema),
    /** Candidates that this participant had hidden before joining. */
    hiddenIds: z.array(restaurantIdSchema),
    /** This participant's swipes that stand, oldest first. */
    swipes: z.array(swipeSchema),
    /** The swipe that Undo would revert. */
    undoableClientId: clientIdSchema.nullable(),
    /** By restaurant id, as are the matches. Cards with nothing to count are left out. */
    totals: z.array(totalSchema),
    matches: z.array(matchSchema),
    ...messagePageSchema.shape,
});
export type Snapshot = z.infer<typeof snapshotSchema>;
