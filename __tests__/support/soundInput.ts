import {randomUUID} from 'node:crypto';
import {clientFrameSchema, routes, timings} from '@noshnod/contract';
import pick from 'lodash/pick';
import {issueResetCode} from '../../server/src/services/accounts/resetCodes';
import {grantSignIn} from '../../server/src/services/accounts/signIns';
import {befriend, plainImage} from './people';
import {CENTER} from './restaurants';
import {SETUP} from './testSession';

/** The schema of each member of a union, by its `type`. */
export const byType = union => Object.fromEntries(union.options.map(option => [option.shape.type.value, option]));

export const clientFrames = byType(clientFrameSchema);

export const schemaOf = name => routes[name]?.input ?? clientFrames[name];

const usualFields = (scene, self) => ({
    ...SETUP,
    ...CENTER,
    ...pick(self, 'email', 'password', 'accessToken'),
    groupId: scene.group.id,
    sessionId: scene.sessionId,
    code: scene.group.inviteCode,
    restaurantId: scene.match,
    userId: scene.bystander.id,
    userIds: [scene.participant.id],
    clientId: randomUUID(),
    name: 'Dinner',
    q: 'host',
});

const anotherSignIn = ({server}, self) => grantSignIn(server.context, self.id);

const specialFields = {
    register: () => ({email: `${randomUUID()}@example.com`}),
    socialLogin: ({server}) => server.providers.signInRequest(server.clock),
    refresh: anotherSignIn,
    logout: anotherSignIn,
    async resetPassword(scene) {
        const {id, email} = await scene.addAccount('forgetful');
        return {email, code: await issueResetCode(scene.server.context, id)};
    },
    updateMe: () => ({displayName: 'Eve'}),
    setPhoto: async () => ({base64: (await plainImage().png().toBuffer()).toString('base64')}),
    changePassword: (_, {password}) => ({currentPassword: password, newPassword: password}),
    registerDevice: (_, {id}) => ({token: id, platform: 'ios', model: 'iPhone', appVersion: '1.0.0'}),
    async answerFriendRequest(scene, self) {
        const requester = await scene.addAccount('requester');
        await requester.call('requestFriend', {userId: self.id});
        return {userId: requester.id, status: 'accepted'};
    },
    report: () => ({reason: 'Spam'}),
    removeMember: ({participant}) => ({userId: participant.id}),
    async inviteFriends(scene, self) {
        const friend = await scene.addAccount('friend');
        await befriend(friend, self);
        return {userIds: [friend.id]};
    },
    startSession: async ({host}) => ({replaces: (await host.call('listGroups')).groups.at(-1).latestSession.id}),
    // No place has a price, so this deals the empty deck that Edit needs.
    editSession: scene => scene.restart({priceLevels: [4]}),
    addParticipants: ({outsider}) => ({userIds: [outsider.id]}),
    async dropParticipants({server, host}) {
        const {startedAt} = (await host.steer('getRecap')).session;
        server.clock.set(new Date(Date.parse(startedAt) + 2 * timings.droppableAfterMs));
    },
    rate: () => ({stars: 4}),
    swipe: ({unswiped}) => ({restaurantId: unswiped, decision: 'like'}),
    undo: (_, self) => ({swipeClientId: `swipe-of-${self.user.displayName}`}),
    'chat.send': () => ({text: 'Hello'}),
};

/** Readies a scene for a route or a client frame, and gives input for it with which only access can fail. */
export async function soundInput(name, scene, self) {
    const {shape} = schemaOf(name);
    const special = await specialFields[name]?.(scene, self);
    return pick({...usualFields(scene, self), ...special, type: name}, Object.keys(shape));
}
