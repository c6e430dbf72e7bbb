import type {groupRoutes} from '@noshnod/contract';
import {listGroups} from '../services/groups/describeGroups';
import {declineInvitation, inviteFriends, listInvitations} from '../services/groups/invitations';
import {createGroup, joinGroup} from '../services/groups/joining';
import {leaveGroup} from '../services/groups/leaving';
import {regenerateCode, removeMember, renameGroup} from '../services/groups/ownerActions';
import {guessInviteCode} from '../services/limits/guesses';
import type {Handlers} from './Handlers';

export const groupHandlers: Handlers<typeof groupRoutes> = {
    listGroups: async (context, _, {userId}) => ({groups: await listGroups(context, userId)}),
    createGroup: async (context, {name}, {userId}) => ({group: await createGroup(context, userId, name)}),
    joinGroup: async (context, {code}, caller) => ({
        group: await guessInviteCode(context, caller, () => joinGroup(context, caller.userId, code)),
    }),
    renameGroup: async (context, {groupId, name}, {userId}) => ({
        group: await renameGroup(context, userId, groupId, name),
    }),
    regenerateCode: async (context, {groupId}, {userId}) => ({group: await regenerateCode(context, userId, groupId)}),
    leaveGroup: (context, {groupId}, {userId}) => leaveGroup(context, userId, groupId),
    removeMember: async (context, {groupId, userId: memberId}, {userId}) => ({
        group: await removeMember(context, userId, groupId, memberId),
    }),
    inviteFriends: (context, {groupId, userIds}, {userId}) => inviteFriends(context, userId, groupId, userIds),
    listInvitations: async (context, _, {userId}) => ({invitations: await listInvitations(context, userId)}),
    declineInvitation: (context, {groupId}, {userId}) => declineInvitation(context, userId, groupId),
};
