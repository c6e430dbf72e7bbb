import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {createThrowawayDatabase} from '../../../dev/support/throwawayDatabase';
import {loadGazetteer} from '../../../server/src/services/places/loadGazetteer';
import {administer, databaseName} from '../../../server/src/utils/database/localDatabase';
import {givePhoto, signInAgain} from '../../support/people';
import {CENTER, insertRestaurants} from '../../support/restaurants';
import Scene, {stageForFile} from '../../support/Scene';
import {digestTables} from '../../support/tables';
import {startTestServer} from '../../support/testServer';
import {enter} from '../../support/testSession';

jest.setTimeout(180_000);

const original = stageForFile();
let folder, database, role, restored, scene, photoUrl;

const SCHEMA = `
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL SELECT conname FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION ALL SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
    ORDER BY 1`;

async function isSuperuser(db) {
    return (await db.query('SELECT rolsuper FROM pg_roles WHERE rolname = current_user'))[0].rolsuper;
}

function run(program, ...args) {
    return promisify(execFile)(program, args).catch(error => {
        throw error.code === 'ENOENT'
            ? new Error(`${program} is missing: put PostgreSQL's programs on the PATH.`)
            : error;
    });
}

/** When the tests run as a superuser, gives the database to a role that is none, and connects as that role. */
function giveToOrdinaryRole() {
    return administer(database.url, async admin => {
        if (await isSuperuser(admin)) {
            role = databaseName(database.url);
            await admin.query(`CREATE ROLE ${role}; ALTER DATABASE ${role} OWNER TO ${role}`);
            const url = new URL(database.url);
            url.searchParams.set('options', `--role=${role}`);
            database.url = url.href;
        }
    });
}

beforeAll(async () => {
    await loadGazetteer(original.db);
    scene = await Scene.build(original);
    photoUrl = await givePhoto(scene.host);

    folder = await mkdtemp(path.join(tmpdir(), 'noshnod-'));
    database = await createThrowawayDatabase();
    await giveToOrdinaryRole();
    const dump = path.join(folder, 'noshnod.dump');
    await run('pg_dump', '--format=custom', `--file=${dump}`, original.database.url);
    await run('pg_restore', '--no-owner', `--dbname=${database.url}`, dump);
    restored = await startTestServer({beside: {database, clock: original.clock}});
});

afterAll(async () => {
    await restored?.stop();
    await database.drop();
    await rm(folder, {recursive: true});
    if (role) {
        await administer(original.database.url, admin => admin.query(`DROP ROLE ${role}`));
    }
});

describe('a dump that is restored by a role that is no superuser', () => {
    test('holds every row, index, constraint and trigger', async () => {
        expect(await isSuperuser(restored.db)).toBe(false);
        expect(await digestTables(restored.db)).toEqual(await digestTables(original.db));
        expect(await restored.db.query(SCHEMA)).toEqual(await original.db.query(SCHEMA));
    });

    test('keeps phones signed in, and lets their session go on to a match', async () => {
        const {host, owner, participant, sessionId, unswiped} = scene;
        const phones = await Promise.all([host, owner, participant].map(each => enter(restored, each, sessionId)));
        expect(phones[0].socket.state.messages).toEqual(host.socket.state.messages);
        expect(await restored.call('refresh', {refreshToken: host.refreshToken})).toMatchObject({user: {photoUrl}});
        await Promise.all(phones.map(phone => phone.like(unswiped)));
        await phones[0].socket.event({type: 'match.created', restaurantId: unswiped});
    });

    test('serves passwords, photos and searches, and notices a new place', async () => {
        const ada = await signInAgain(restored, scene.owner);
        const countPlaces = async () =>
            (await ada.call('searchRestaurants', {...CENTER, radiusKm: 5})).restaurants.length;
        expect((await fetch(restored.url + photoUrl)).headers.get('content-type')).toBe('image/jpeg');
        expect((await ada.call('searchUsers', {q: 'ost'})).users).toMatchObject([{id: scene.host.id}]);
        expect((await ada.call('searchAreas', {q: 'Bostn'})).areas[0].label).toMatch(/^Boston/);
        expect(await countPlaces()).toBe(original.places.length);
        await insertRestaurants(restored.db, 1);
        expect(await countPlaces()).toBe(original.places.length + 1);
    });
});
