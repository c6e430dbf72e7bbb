import {randomUUID} from 'node:crypto';
import {routes} from '@noshnod/contract';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import zipObject from 'lodash/zipObject';
import {attempt} from '../../support/attempt';
import Scene, {stageForFile} from '../../support/Scene';
import {clientFrames, schemaOf, soundInput} from '../../support/soundInput';
import {digestTables} from '../../support/tables';
import {leaksTo, ROLES} from './roles';
import {ACCESS, ACCESS_ONCE_ENDED} from './table';

const server = stageForFile();
let untouched;

/** A scene serves until a test has changed something. */
async function untouchedScene() {
    if (!isEqual(untouched?.digest, await digestTables(server.db))) {
        untouched?.scene.close();
        untouched = {scene: await Scene.build(server), digest: await digestTables(server.db)};
    }
    return untouched.scene;
}

async function outcomeFor(role, name, scene, overrides) {
    const input = {...(await soundInput(name, scene, scene[role] ?? scene.bystander)), ...overrides};
    const before = await digestTables(server.db);
    const {problems, received} = await attempt(server, name, input, scene[role]);
    const outcome = problems[0]?.code ?? 'ok';

    const hasJoined = name === 'joinGroup' && role === 'stranger';
    expect(leaksTo(hasJoined ? 'outsider' : role, received, scene)).toEqual([]);
    if (outcome !== 'ok') {
        expect(await digestTables(server.db)).toEqual(before);
    }
    if (outcome === 'not_found' && role === 'stranger') {
        const aboutNothing = {...input, groupId: randomUUID(), sessionId: randomUUID()};
        expect((await attempt(server, name, aboutNothing, scene.stranger)).problems).toEqual(problems);
    }
    return outcome;
}

async function checkRow(name, row, scene, overrides?) {
    const expected = zipObject(ROLES, row);
    const outcomes = {};
    // Those who are refused go first, while there is still something to refuse.
    for (const role of sortBy(ROLES, each => expected[each] === 'ok')) {
        outcomes[role] = await outcomeFor(role, name, scene, overrides);
    }
    expect(outcomes).toEqual(expected);
}

test('the tables have a row for every route and every client frame', () => {
    const names = Object.keys({...routes, ...clientFrames}).sort();
    const namesSession = name => 'sessionId' in schemaOf(name).shape;
    expect(Object.keys(ACCESS).sort()).toEqual(names);
    expect(Object.keys(ACCESS_ONCE_ENDED).sort()).toEqual(names.filter(namesSession));
});

describe('each role gets its due and no secret, and a refusal changes and reveals nothing', () => {
    test.each(Object.entries(ACCESS))('%s', async (name, row) => {
        await checkRow(name, row, await untouchedScene());
    });

    test.each(Object.entries(ACCESS_ONCE_ENDED))('%s, once the session has ended', async (name, row) => {
        const scene = await untouchedScene();
        await checkRow(name, row, scene, {sessionId: scene.endedSessionId});
    });
});
