import {routes} from '@noshnod/contract';
import {attempt} from '../../support/attempt';
import Scene, {stageForFile} from '../../support/Scene';
import {clientFrames, soundInput} from '../../support/soundInput';

jest.setTimeout(120_000);

const lines = [];
const server = stageForFile({environment: {LOG_LEVEL: 'debug'}, logDestination: {write: line => lines.push(line)}});

/** From now on, every write of a row fails with this SQLSTATE and quotes the row. Null ends that. */
const failWritesWith = state => server.db.query('UPDATE failure SET state = $1', [state]);

beforeAll(async () => {
    await server.db.query(`
        CREATE TABLE failure AS SELECT NULL::text AS state;
        CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
            IF (TABLE failure) IS NOT NULL THEN
                RAISE 'Cannot store %', NEW USING ERRCODE = (TABLE failure), DETAIL = NEW::text;
            END IF;
            RETURN NULL;
        END $$`);
    for (const {tableName} of server.db.entityMetadatas.filter(entity => entity.tableName !== 'rate_limits')) {
        await server.db.query(
            `CREATE TRIGGER fail AFTER INSERT OR UPDATE ON ${tableName} FOR EACH ROW EXECUTE FUNCTION fail()`,
        );
    }
});

const LAST_STEPS = ['editSession', 'startSession', 'endSession', 'leaveGroup', 'deleteMe'];
const JOURNEY = [
    ...Object.keys({...clientFrames, ...routes}).filter(name => !LAST_STEPS.includes(name)),
    ...LAST_STEPS,
];

const SECRETS = {
    'an access token or ID token': /eyJ/,
    'a refresh token': /[\w-]{43}\.[\w-]{43}/,
    'a password or its hash': /horse|argon2id/,
    'an email': /@example/,
    'a message or a note': /A private|Hello|Spam/,
    'a location': /42\.35|71\.13/,
};

test.each([
    ['the database works', null],
    ['the database rejects every row', '23514'],
    ['the database is damaged', 'XX001'],
])('after every route and frame, the logs hold nothing private while %s', async (_, state) => {
    const scene = await Scene.build(server);
    for (const name of JOURNEY) {
        const input = await soundInput(name, scene, scene.host);
        await failWritesWith(state);
        await attempt(server, name, input, scene.host);
        await failWritesWith(null);
    }
    scene.close();

    const logged = lines.splice(0);
    const failures = logged.map(line => JSON.parse(line)).filter(({err}) => err && err.code !== 'internal');
    expect(logged.length).toBeGreaterThan(JOURNEY.length);
    expect(new Set(failures.map(({err, res}) => `${err.code} over ${res ? 'HTTP' : 'a socket'}`))).toEqual(
        new Set(state && [`${state} over HTTP`, `${state} over a socket`]),
    );
    for (const [secret, pattern] of Object.entries(SECRETS)) {
        expect({secret, lines: logged.filter(line => pattern.test(line))}).toEqual({secret, lines: []});
    }
});
