import fc from 'fast-check';
import FaultyProxy from '../../dev/proxy/FaultyProxy';
import {insertRestaurants} from '../support/restaurants';
import {startTestServer} from '../support/testServer';
import {steps} from './steps';
import World from './World';

const SEED = 1;
const HISTORIES = 7;

const weighted = weights => fc.constantFrom(...Object.entries(weights).flatMap(([name, n]) => Array(n).fill(name)));

const step = fc.record({
    name: weighted({
        use: 50,
        goOffline: 6,
        goOnline: 10,
        join: 12,
        add: 14,
        leave: 2,
        remove: 1,
        drop: 5,
        countAgain: 7,
        decide: 2,
        end: 2,
        start: 14,
    }),
    who: fc.nat(59),
    number: fc.nat(59),
    moves: fc.array(weighted({like: 8, pass: 1, hide: 1, undo: 4, message: 3}), {minLength: 1, maxLength: 4}),
    mishap: weighted({'': 24, disconnection: 5, phoneRestart: 4, serverRestart: 1}),
});

let witness, server, gateway;

beforeAll(async () => {
    witness = await startTestServer();
    await insertRestaurants(witness.db, 8);
    server = await startTestServer({beside: witness});
    gateway = await FaultyProxy.start(() => server.url);
});

afterAll(async () => {
    gateway.close();
    await server.stop();
    await witness.stop();
});

async function restartServer() {
    gateway.cutAll();
    await server.stop();
    server = await startTestServer({beside: witness});
}

async function play(world, history) {
    let matchCount = 0;
    for (const {name, ...choices} of history) {
        await steps[name](world, choices);
        await world.settle();
        const {length} = world.model.latest.matchIds;
        if (length !== matchCount && name !== 'start') {
            world.reached.push(length > matchCount ? 'match' : 'unmatch');
        }
        matchCount = length;
    }
}

test('after any history, phones show what the model says, and what the database holds', async () => {
    const reached = [];
    const property = fc.asyncProperty(fc.array(step, {minLength: 60, maxLength: 100}), async history => {
        const world = new World({url: gateway.url, witness, restartServer, reached});
        try {
            await world.open();
            const ending = world.phones.map(() => ({name: 'goOnline', who: 0}));
            await play(world, [{...history[0], name: 'start'}, ...history, ...ending]);
            await Promise.all(world.phones.map(phone => world.expectFresh(phone)));
        } finally {
            await world.close();
        }
    });
    // A failure takes a whole wait to show, which is too slow for shrinking.
    await fc.assert(property, {seed: SEED, numRuns: HISTORIES, unbiased: true, endOnFailure: true});

    expect(new Set(reached)).toEqual(
        new Set([
            ...['like', 'pass', 'hide', 'undo', 'message', 'refusal', 'match', 'unmatch'],
            ...['startSession', 'joinGroup', 'askToJoin', 'addParticipants', 'leaveGroup', 'removeMember'],
            ...['dropParticipants', 'countAgain', 'decide', 'endSession'],
            ...['flush', 'disconnection', 'phoneRestart', 'serverRestart'],
        ]),
    );
}, 180_000);
