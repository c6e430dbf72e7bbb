import type {peopleRoutes} from '@noshnod/contract';
import {block, listBlocks, unblock} from '../services/people/blocks';
import {answerFriendRequest, removeFriend, requestFriend} from '../services/people/friendships';
import {listFriends} from '../services/people/listFriends';
import {fileReport} from '../services/people/reports';
import {searchPeople} from '../services/people/searchPeople';
import type {Handlers} from './Handlers';

export const peopleHandlers: Handlers<typeof peopleRoutes> = {
    searchUsers: async (context, {q}, {userId}) => ({users: await searchPeople(context, userId, q)}),
    listFriends: (context, _, {userId}) => listFriends(context, userId),
    requestFriend: async (context, other, {userId}) => ({relation: await requestFriend(context, userId, other.userId)}),
    answerFriendRequest: (context, answer, {userId}) =>
        answerFriendRequest(context, userId, answer.userId, answer.status),
    removeFriend: (context, other, {userId}) => removeFriend(context, userId, other.userId),
    listBlocks: async (context, _, {userId}) => ({blocked: await listBlocks(context, userId)}),
    block: (context, other, {userId}) => block(context, userId, other.userId),
    unblock: (context, other, {userId}) => unblock(context, userId, other.userId),
    report: (context, report, {userId}) => fileReport(context, userId, report),
};
