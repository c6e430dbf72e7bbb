import {closeCodes, serverFrameSchema, sessionEventSchema, timings} from '@noshnod/contract';
import {befriend} from '../../support/people';
import Scene, {PRIVATE_MESSAGE, stageForFile} from '../../support/Scene';
import {byType, soundInput} from '../../support/soundInput';
import {TestSocket} from '../../support/testSocket';
import {waitFor} from '../../support/waitFor';
import {leaksTo, MEMBERS, PARTICIPANTS, SIGNED_IN} from './roles';

const server = stageForFile();

const SHUT_OUT = ['stranger', 'removed', 'outsider'];

const everyone = act => scene => Promise.all(SIGNED_IN.map(role => act(scene[role], scene, role)));
const calls = (role, name) => async scene => scene[role].call(name, await soundInput(name, scene, scene[role]));
const everyoneSubscribes = everyone(({socket}, {sessionId}) => socket.subscribe(sessionId));
const everyoneLikes = everyone((self, {unswiped}, role) => self.like(unswiped, {clientId: `swipe-of-${role}-2`}));
const hostLikes = ({host, unswiped}) => host.like(unswiped, {clientId: 'swipe-of-host-2'});
const hostUndoes = ({host}) => host.undo({clientId: 'swipe-of-host'});
const hostSpeaks = ({host}) => host.say(PRIVATE_MESSAGE);

function hostLikesLater(scene) {
    server.clock.advance(timings.droppableAfterMs);
    return hostLikes(scene);
}

async function hostSpeaksToDevices(scene) {
    await Promise.all(SIGNED_IN.map(role => calls(role, 'registerDevice')(scene)));
    await hostSpeaks(scene);
}

async function ownerInvitesStranger({owner, stranger, group}) {
    await befriend(owner, stranger);
    await owner.call('inviteFriends', {groupId: group.id, userIds: [stranger.id]});
}

const serverMissesNews = () =>
    server.db.query(`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND query LIKE 'LISTEN%'`);

/** Every server frame and session event: what brings it about, and who is then sent it. */
const AUDIENCES = {
    ready: [everyone((_, scene, role) => scene.connect(role)), SIGNED_IN],
    resync: [serverMissesNews, SIGNED_IN],
    heartbeat: [() => server.running.sockets.sendHeartbeats(), SIGNED_IN],
    snapshot: [everyoneSubscribes, PARTICIPANTS],
    unsubscribed: [everyoneSubscribes, SHUT_OUT],
    update: [everyoneLikes, PARTICIPANTS],
    answers: [everyoneLikes, SHUT_OUT],
    error: [({host}) => host.socket.send({type: 'nonsense'}), ['host']],

    'session.started': [calls('host', 'addParticipants'), ['outsider']],
    'session.changed': [calls('host', 'decide'), MEMBERS],
    'group.changed': [calls('owner', 'renameGroup'), MEMBERS],
    'group.removed': [calls('owner', 'removeMember'), ['participant']],
    'friends.changed': [ownerInvitesStranger, ['stranger', 'owner']],
    'invitations.changed': [ownerInvitesStranger, ['stranger']],
    'account.changed': [({host, owner}) => host.call('block', {userId: owner.id}), ['host']],
    notification: [hostSpeaksToDevices, ['participant', 'owner']],

    'swipe.recorded': [hostLikes, ['host']],
    'swipe.undone': [hostUndoes, ['host']],
    'totals.changed': [hostLikes, PARTICIPANTS],
    'progress.changed': [hostLikesLater, PARTICIPANTS],
    'deadlines.changed': [hostLikesLater, PARTICIPANTS],
    'match.created': [everyoneLikes, PARTICIPANTS],
    'match.removed': [hostUndoes, PARTICIPANTS],
    'chat.message': [hostSpeaks, PARTICIPANTS],
    'roster.changed': [calls('owner', 'removeMember'), ['owner', 'host']],
    'decision.made': [calls('host', 'decide'), PARTICIPANTS],
    'session.ended': [calls('host', 'endSession'), PARTICIPANTS],
};

/** Waits until each socket has all that it is owed, and takes its frames. */
async function collectFrames(scene) {
    // This also stops the server's own heartbeats.
    await server.context.tasks.finish();
    await server.running.sockets.sendHeartbeats();
    const collect = everyone(async ({socket}, _, role) => {
        await socket.operate({type: 'nonsense'});
        return [role, socket.frames.splice(0).slice(0, -1)];
    });
    return Object.fromEntries(await collect(scene));
}

const holds = (frames, type) =>
    frames.flatMap(frame => [frame, ...(frame.events ?? [])]).some(each => each.type === type);

test('the table has a row for every server frame and every session event', () => {
    const types = Object.keys({...byType(serverFrameSchema), ...byType(sessionEventSchema)});
    expect(Object.keys(AUDIENCES).sort()).toEqual(types.sort());
});

test.each(Object.entries(AUDIENCES))('%s reaches its audience alone, with no secret', async (type, [act, audience]) => {
    const scene = await Scene.build(server);
    await collectFrames(scene);
    const signedOut = await TestSocket.open(server.url);

    await act(scene);
    await waitFor(() => expect(audience.filter(role => holds(scene[role].socket.frames, type))).toEqual(audience));
    const frames = await collectFrames(scene);
    expect(SIGNED_IN.filter(role => holds(frames[role], type))).toEqual(audience);
    expect(SIGNED_IN.flatMap(role => leaksTo(role, frames[role], scene))).toEqual([]);

    signedOut.send({type: 'nonsense'});
    expect([await signedOut.closed, signedOut.frames]).toEqual([closeCodes.unauthorized, []]);
    scene.close();
});
