import {z} from 'zod';
import {personSchema, relationSchema} from '../accounts';
import {countSchema, idSchema, requiredText} from '../fields';
import {limits} from '../limits';
import {nothing, type RouteTable} from './route';

const aboutUser = z.object({userId: idSchema});
const people = z.array(personSchema);

export const peopleRoutes = {
    // A POST keeps email addresses out of the logs of proxies.
    searchUsers: {
        method: 'POST',
        path: '/users/search',
        input: z.object({q: requiredText(limits.emailLength, 'Type a name or an email address.')}),
        reply: z.object({users: z.array(personSchema.extend({relation: relationSchema}))}),
    },
    listFriends: {
        method: 'GET',
        path: '/friends',
        input: nothing,
        reply: z.object({friends: people, incoming: people, outgoing: people}),
    },
    requestFriend: {method: 'POST', path: '/friends', input: aboutUser, reply: z.object({relation: relationSchema})},
    answerFriendRequest: {
        method: 'PATCH',
        path: '/friends/:userId',
        input: aboutUser.extend({status: z.enum(['accepted', 'declined'])}),
        reply: nothing,
    },
    removeFriend: {method: 'DELETE', path: '/friends/:userId', input: aboutUser, reply: nothing},
    listBlocks: {method: 'GET', path: '/blocks', input: nothing, reply: z.object({blocked: people})},
    block: {method: 'PUT', path: '/blocks/:userId', input: aboutUser, reply: nothing},
    unblock: {method: 'DELETE', path: '/blocks/:userId', input: aboutUser, reply: nothing},
    report: {
        method: 'POST',
        path: '/reports',
        input: aboutUser.extend({
            reason: requiredText(limits.reportReasonLength, 'Say what is wrong.'),
            message: z.object({sessionId: idSchema, id: countSchema}).optional(),
        }),
        reply: nothing,
    },
} as const satisfies RouteTable;
