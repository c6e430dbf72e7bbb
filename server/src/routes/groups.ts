import type {groupRoutes} from '@noshnod/contract';
import {listGroups} from '../services/groups/describeGroups';
import {createGroup, joinGroup} from '../services/groups/joining';
import type {Handlers} from './Handlers';

export const groupHandlers: Partial<Handlers<typeof groupRoutes>> = {
    listGroups: async (context, _, {userId}) => ({groups: await listGroups(context, userId)}),
    createGroup: async (context, {name}, {userId}) => ({group: await createGroup(context, userId, name)}),
    joinGroup: async (context, {code}, {userId}) => ({group: await joinGroup(context, userId, code)}),
};
