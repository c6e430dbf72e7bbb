import type {sessionRoutes} from '@noshnod/contract';
import {addParticipants, askToJoin} from '../services/sessions/joinLate';
import {listMessages} from '../services/sessions/listMessages';
import {editSession, startSession} from '../services/sessions/startSession';
import {drawDecision, steerSession} from '../services/sessions/steerSession';
import type {Handlers} from './Handlers';

export const sessionHandlers: Handlers<typeof sessionRoutes> = {
    startSession: async (context, input, {userId}) => ({snapshot: await startSession(context, userId, input)}),
    editSession: async (context, input, {userId}) => ({snapshot: await editSession(context, userId, input)}),
    endSession: (context, {sessionId}, {userId}) => steerSession(context, userId, sessionId, {type: 'end'}),
    askToJoin: (context, {sessionId}, {userId}) => askToJoin(context, userId, sessionId),
    addParticipants: (context, {sessionId, userIds}, {userId}) => addParticipants(context, userId, sessionId, userIds),
    dropParticipants: (context, {sessionId, userIds}, {userId}) =>
        steerSession(context, userId, sessionId, {type: 'drop', userIds}),
    countAgain: (context, {sessionId, userIds}, {userId}) =>
        steerSession(context, userId, sessionId, {type: 'countAgain', userIds}),
    takeOver: (context, {sessionId}, {userId}) => steerSession(context, userId, sessionId, {type: 'takeOver'}),
    decide: (context, {sessionId, restaurantId}, {userId}) =>
        steerSession(context, userId, sessionId, {type: 'decide', restaurantId}),
    drawDecision: (context, {sessionId}, {userId}) => drawDecision(context, userId, sessionId),
    listMessages: (context, {sessionId, before}, {userId}) => listMessages(context, userId, sessionId, before),
};
