import type {groupRoutes} from '@noshnod/contract';
import {listGroups} from '../services/groups/describeGroups';
import {declineInvitation, inviteFriends, listInvitations} from '../services/groups/invitations';
import {createGroup, joinGroup} from '../services/groups/joining';
import {guessInviteCode} from '../services/limits/guesses';
import type {Handlers} from './Handlers';

export const groupHandlers: Handlers<typeof groupRoutes> = {
    listGroups: async (context, _, {userId}) => ({groups: await listGroups(context, userId)}),
    createGroup: async (context, {name}, {userId}) => ({group: await createGroup(context, userId, name)}),
    joinGroup: async (context, {code}, caller) => ({
        group: await guessInviteCode(context, caller, () => joinGroup(context, caller.userId, code)),
    }),
    inviteFriends: (context, {groupId, userIds}, {userId}) => inviteFriends(context, userId, groupId, userIds),
    listInvitations: async (context, _, {userId}) => ({invitations: await listInvitations(context, userId)}),
    declineInvitation: (context, {groupId}, {userId}) => declineInvitation(context, userId, groupId),
};
