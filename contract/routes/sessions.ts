import {z} from 'zod';
import {countSchema, idSchema, queryNumber, restaurantIdSchema} from '../fields';
import {messagePageSchema, snapshotSchema} from '../sessions';
import {sessionSetupSchema} from '../setup';
import {inGroup, userIdsSchema} from './groups';
import {nothing, type RouteTable} from './route';

export const inSession = z.object({sessionId: idSchema});
const aboutParticipants = inSession.extend({userIds: userIdsSchema});
const snapshotReply = z.object({snapshot: snapshotSchema});

export const sessionRoutes = {
    startSession: {
        method: 'POST',
        path: '/groups/:groupId/sessions',
        // `replaces` names the active session, to end it in the same step.
        input: inGroup.extend({...sessionSetupSchema.shape, replaces: idSchema.optional()}),
        reply: snapshotReply,
    },
    editSession: {
        method: 'PUT',
        path: '/sessions/:sessionId/setup',
        input: inSession.extend(sessionSetupSchema.shape),
        reply: snapshotReply,
    },
    endSession: {method: 'POST', path: '/sessions/:sessionId/end', input: inSession, reply: nothing},
    askToJoin: {method: 'POST', path: '/sessions/:sessionId/join-requests', input: inSession, reply: nothing},
    addParticipants: {
        method: 'POST',
        path: '/sessions/:sessionId/participants',
        input: aboutParticipants,
        reply: nothing,
    },
    dropParticipants: {method: 'POST', path: '/sessions/:sessionId/drop', input: aboutParticipants, reply: nothing},
    countAgain: {method: 'POST', path: '/sessions/:sessionId/count-again', input: aboutParticipants, reply: nothing},
    takeOver: {method: 'POST', path: '/sessions/:sessionId/take-over', input: inSession, reply: nothing},
    decide: {
        method: 'PUT',
        path: '/sessions/:sessionId/decision',
        input: inSession.extend({restaurantId: restaurantIdSchema}),
        reply: nothing,
    },
    drawDecision: {method: 'POST', path: '/sessions/:sessionId/decision/draw', input: inSession, reply: nothing},
    listMessages: {
        method: 'GET',
        path: '/sessions/:sessionId/messages',
        input: inSession.extend({before: queryNumber(countSchema).optional()}),
        reply: messagePageSchema,
    },
} as const satisfies RouteTable;
