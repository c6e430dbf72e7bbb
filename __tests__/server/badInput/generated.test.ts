import {errorStatuses, routes} from '@noshnod/contract';
import {loadGazetteer} from '../../../server/src/services/places/loadGazetteer';
import {attempt} from '../../support/attempt';
import Scene, {stageForFile} from '../../support/Scene';
import {clientFrames, schemaOf, soundInput} from '../../support/soundInput';
import {digestTables} from '../../support/tables';
import {casesFor} from './casesFor';

jest.setTimeout(120_000);

const loggedErrors = [];
const server = stageForFile({logDestination: {write: line => loggedErrors.push(line)}});

beforeAll(() => loadGazetteer(server.db));

const SENTENCE = /^[A-Z].*\.$/;
const names = Object.keys({...routes, ...clientFrames}).filter(name => Object.keys(schemaOf(name).shape).length > 0);

describe.each(names)('%s', name => {
    let scene, self, sound, cases;

    beforeAll(async () => {
        scene = await Scene.build(server);
        self = ['renameGroup', 'regenerateCode', 'removeMember'].includes(name) ? scene.owner : scene.host;
        sound = await soundInput(name, scene, self);
        cases = casesFor(name, sound);
    });

    afterAll(() => scene.close());

    test('refuses what its schema does, with a sentence or the field’s name, and changes nothing', async () => {
        const before = await digestTables(server.db);
        expect(cases.refused).not.toEqual([]);
        for (const change of cases.refused) {
            const {problems} = await attempt(server, name, {...sound, ...change}, self);
            const message = expect.stringMatching(`${SENTENCE.source}|^${Object.keys(change)}\\S*: `);
            const problem = name === 'hello' ? {code: 'unauthorized'} : {code: 'invalid_input', message};
            expect({change, problems}).toEqual({change, problems: [problem]});
        }
        expect(await digestTables(server.db)).toEqual(before);
    });

    test('does not fail on the oddest input that its schema takes', async () => {
        const failures = [];
        for (const change of cases.accepted) {
            const {problems} = await attempt(server, name, {...sound, ...change}, self);
            failures.push(
                ...problems.filter(({code}) => !(errorStatuses[code] < 500)).map(problem => ({change, problem})),
            );
            if (problems.length === 0) {
                sound = await soundInput(name, scene, self);
            }
        }
        expect({failures, errors: loggedErrors.splice(0)}).toEqual({failures: [], errors: []});
    });
});
