import {z} from 'zod';
import {idSchema} from '../fields';
import {groupNameSchema, groupSchema, invitationSchema} from '../groups';
import {typedInviteCodeSchema} from '../inviteCodes';
import {limits} from '../limits';
import {nothing, type RouteTable} from './route';

export const inGroup = z.object({groupId: idSchema});
export const userIdsSchema = z
    .array(idSchema)
    .min(1, 'Pick at least one person.')
    .max(limits.groupMembers, `Pick at most ${limits.groupMembers} people at a time.`);
const groupReply = z.object({group: groupSchema});

export const groupRoutes = {
    listGroups: {method: 'GET', path: '/groups', input: nothing, reply: z.object({groups: z.array(groupSchema)})},
    createGroup: {method: 'POST', path: '/groups', input: z.object({name: groupNameSchema}), reply: groupReply},
    joinGroup: {
        method: 'POST',
        path: '/groups/join',
        input: z.object({code: typedInviteCodeSchema}),
        reply: groupReply,
    },
    renameGroup: {
        method: 'PATCH',
        path: '/groups/:groupId',
        input: inGroup.extend({name: groupNameSchema}),
        reply: groupReply,
    },
    regenerateCode: {method: 'POST', path: '/groups/:groupId/code', input: inGroup, reply: groupReply},
    leaveGroup: {method: 'POST', path: '/groups/:groupId/leave', input: inGroup, reply: nothing},
    removeMember: {
        method: 'DELETE',
        path: '/groups/:groupId/members/:userId',
        input: inGroup.extend({userId: idSchema}),
        reply: groupReply,
    },
    inviteFriends: {
        method: 'POST',
        path: '/groups/:groupId/invitations',
        input: inGroup.extend({userIds: userIdsSchema}),
        reply: nothing,
    },
    listInvitations: {
        method: 'GET',
        path: '/invitations',
        input: nothing,
        reply: z.object({invitations: z.array(invitationSchema)}),
    },
    declineInvitation: {method: 'DELETE', path: '/invitations/:groupId', input: inGroup, reply: nothing},
} as const satisfies RouteTable;
