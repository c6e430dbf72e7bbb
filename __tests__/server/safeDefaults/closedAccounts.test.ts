import {closeCodes, routes, timings} from '@noshnod/contract';
import pick from 'lodash/pick';
import {issueResetCode} from '../../../server/src/services/accounts/resetCodes';
import {liftSuspension, suspendAccount} from '../../../server/src/services/accounts/suspension';
import {sweepSessions} from '../../../server/src/services/sessions/sweepSessions';
import {attempt} from '../../support/attempt';
import {befriend, expectRefusal, givePhoto, outcomesOf, signInAgain} from '../../support/people';
import Scene, {PRIVATE_MESSAGE, PRIVATE_SETUP, stageForFile} from '../../support/Scene';
import {tablesHolding} from '../../support/tables';

const server = stageForFile();

describe.each([
    ['suspended', ({id}) => suspendAccount(server.context, id)],
    ['account_deleted', account => account.call('deleteMe')],
])('an account that is refused as %s', (reason, close) => {
    let scene, host, photoUrl, code;

    beforeAll(async () => {
        scene = await Scene.build(server);
        ({host} = scene);
        photoUrl = await givePhoto(host);
        code = await issueResetCode(server.context, host.id);
        await befriend(host, scene.stranger);
        await host.call('inviteFriends', {groupId: scene.group.id, userIds: [scene.stranger.id]});
        await host.call('requestFriend', {userId: scene.bystander.id});
        await close(host);
    });

    test('can use no route and no socket', async () => {
        const names = Object.keys(routes).filter(name => !routes[name].isPublic);
        expect(new Set(await outcomesOf(names.map(name => host.call(name))))).toEqual(new Set([reason]));
        expect(await host.socket.closed).toBe(closeCodes.unauthorized);
        const hello = {type: 'hello', accessToken: host.accessToken};
        expect((await attempt(server, 'hello', hello, host)).problems).toEqual([{code: 'unauthorized'}]);
    });

    test('gets no new token for its password, refresh token or reset code', async () => {
        const input = {...pick(host, 'email', 'password', 'refreshToken'), code};
        const outcomes = await outcomesOf(['login', 'refresh', 'resetPassword'].map(name => server.call(name, input)));
        expect(outcomes).toEqual(
            Array(3).fill(expect.stringMatching(`^(${reason}|invalid_(credentials|reset_code))$`)),
        );
    });

    test('leaves no invitation or friend request behind', async () => {
        expect(await scene.stranger.call('listInvitations')).toEqual({invitations: []});
        expect((await scene.bystander.call('listFriends')).incoming).toEqual([]);
        const accepting = scene.bystander.call('answerFriendRequest', {userId: host.id, status: 'accepted'});
        await expectRefusal(accepting, 'not_found');
    });

    test('has its photo neither served nor named to those who swiped with it', async () => {
        expect((await fetch(server.url + photoUrl)).status).toBe(404);
        expect(JSON.stringify(await scene.owner.socket.subscribe(scene.sessionId))).not.toContain(photoUrl);
    });
});

test('a suspended account cannot come back through its sign-in provider', async () => {
    const signIn = async () => server.call('socialLogin', await server.providers.signInRequest(server.clock));
    await suspendAccount(server.context, (await signIn()).user.id);
    await expectRefusal(signIn(), 'suspended');
});

test('a photo comes back when a suspension is lifted', async () => {
    const ada = await server.signUp();
    const photoUrl = await givePhoto(ada);
    await suspendAccount(server.context, ada.id);
    await liftSuspension(server.context, ada.id);
    expect((await signInAgain(server, ada)).user).toMatchObject({photoUrl});
    expect((await fetch(server.url + photoUrl)).status).toBe(200);
});

test.each([
    ['the new host ends it', ({owner}) => owner.steer('endSession')],
    ['it ends by itself', () => server.clock.advance(timings.afterDecisionMs)],
])('a deleted host’s messages go at once, and the session’s note and center once %s', async (_, end) => {
    const scene = await Scene.build(server);
    const {host, owner, match, sessionId} = scene;
    await host.say('My last words');
    await host.steer('decide', {restaurantId: match});
    await host.call('deleteMe');

    const active = await owner.socket.subscribe(sessionId);
    expect(active).toMatchObject({session: PRIVATE_SETUP, messages: [{text: PRIVATE_MESSAGE}]});
    expect(await tablesHolding(server.db, 'My last words')).toEqual([]);

    await end(scene);
    await sweepSessions(server.context);
    await scene.connect('owner');
    expect(scene.owner.socket.state).toMatchObject({
        session: {status: 'ended', note: null, centerLat: null, centerLon: null, decision: {restaurantId: match}},
        candidates: active.candidates.map(() => ({distanceKm: null})),
        totals: [{restaurantId: match, likes: 2}],
        matches: [{restaurantId: match}],
    });
});
