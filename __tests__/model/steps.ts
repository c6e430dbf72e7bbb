import {timings} from '@noshnod/contract';
import {SETUP} from '../support/testSession';

/** A step's numbers choose among whatever fits at that point of the history. */
const pick = (choices, number) => choices[number % choices.length];

const sortedIds = cards => cards.map(({id}) => id).sort();

// The deck's own order can hang on when totals arrive, which would make a history unrepeatable.
const swipe = (decision, hide?) => (actions, view, number) =>
    actions.swipe(pick(sortedIds(view.cards).slice(0, 2), number), decision, hide);

const gestures = {
    like: swipe('like'),
    pass: swipe('pass'),
    hide: swipe('pass', true),
    undo: actions => actions.undo(),
    message: (actions, _view, number) => actions.sendMessage(`Message ${number}`),
};

/** These strike while the answers to a phone's gestures are still to come. */
const mishaps = {
    async disconnection(_world, phone) {
        const switches = phone.device.switches.getState();
        phone.set({airplaneMode: true});
        phone.set(switches);
    },
    phoneRestart: (_world, phone) => phone.restart(phone.device.switches.getState()),
    async serverRestart(world) {
        const {onlinePhones} = world;
        await world.restartServer();
        // This spares the test the phones' backoff.
        await Promise.all(onlinePhones.map(phone => mishaps.disconnection(world, phone)));
    },
};

async function gesticulate(phone, sessionId, gesture, number) {
    const view = phone.viewOf(sessionId);
    const earlier = phone.outbox;
    const stored = view && gestures[gesture](phone.scope.sessions.actionsIn(sessionId), view, number);
    const added = phone.outbox.filter(entry => !earlier.includes(entry));
    phone.queued.push(...added.map(({operation}) => ({gesture, operation})));
    await stored;
}

/** Has the host ask for something about one of `userIds`. If it is granted, `effect` tells the model. */
async function steer(world, name, userIds, number, effect) {
    const userId = pick(userIds, number);
    if (userId && (await world.request(world.model.latest.hostId, name, {userIds: [userId]}))) {
        effect(userId);
    }
}

export const steps = {
    async use(world, {who, number, moves, mishap}) {
        const phone = pick(world.phones, who);
        for (const gesture of moves) {
            await gesticulate(phone, world.model.latest.id, gesture, number);
        }
        if (mishap) {
            await mishaps[mishap](world, phone);
            world.reached.push(mishap);
        }
    },
    goOffline(world, {who}) {
        pick(world.phones, who).set({airplaneMode: true});
    },
    goOnline({phones, onlinePhones, reached}, {who}) {
        const phone = pick(
            phones.filter(other => !onlinePhones.includes(other)),
            who,
        );
        phone?.set({airplaneMode: false});
        if (phone?.queued.length > 0) {
            reached.push('flush');
        }
    },
    async join(world, {who}) {
        const {model, accounts, group} = world;
        const outsiders = accounts.filter(({id}) => !model.memberIds.includes(id));
        const userId = pick(outsiders, who)?.id;
        if (await world.request(userId, 'joinGroup', {code: group.inviteCode})) {
            model.join(userId);
            await world.request(userId, 'askToJoin');
        }
    },
    async leave(world, {who}) {
        const {model} = world;
        const userId = pick(model.memberIds, who);
        if (model.memberIds.length > 1 && (await world.request(userId, 'leaveGroup'))) {
            model.leave(userId);
        }
    },
    async remove(world, {who}) {
        const [ownerId, ...otherIds] = world.model.memberIds;
        const userId = pick(otherIds, who);
        if (userId && (await world.request(ownerId, 'removeMember', {userId}))) {
            world.model.leave(userId);
        }
    },
    add(world, {who}) {
        const {memberIds, latest} = world.model;
        const lateIds = memberIds.filter(id => !latest.participantIds.includes(id));
        return steer(world, 'addParticipants', lateIds, who, id => latest.add(id));
    },
    async drop(world, {who}) {
        const {latest} = world.model;
        world.witness.clock.advance(timings.droppableAfterMs);
        const guestIds = latest.participantIds.filter(id => id !== latest.hostId);
        await steer(world, 'dropParticipants', guestIds, who, id => latest.droppedIds.add(id));
    },
    countAgain(world, {who}) {
        const {droppedIds} = world.model.latest;
        return steer(world, 'countAgain', [...droppedIds], who, id => droppedIds.delete(id));
    },
    async decide(world, {number}) {
        const {latest} = world.model;
        const restaurantId = pick(latest.swipes, number)?.restaurantId;
        if (restaurantId && (await world.request(latest.hostId, 'decide', {restaurantId}))) {
            latest.decidedId = restaurantId;
        }
    },
    async end(world) {
        const {latest} = world.model;
        if (await world.request(latest.hostId, 'endSession')) {
            latest.status = 'ended';
        }
    },
    async start(world, {who, number}) {
        const hostId = pick(world.model.memberIds, who);
        const reply = await world.request(hostId, 'startSession', {...SETUP, favoritesFirst: number % 2 === 1});
        if (reply) {
            const {session, candidates} = reply.snapshot;
            world.model.start(session.id, hostId, sortedIds(candidates));
        }
    },
};
