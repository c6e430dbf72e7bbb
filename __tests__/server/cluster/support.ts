import once from 'lodash/once';
import FaultyProxy from '../../../dev/proxy/FaultyProxy';
import {createThrowawayDatabase} from '../../../dev/support/throwawayDatabase';
import {openDatabase} from '../../../server/src/utils/database/connecting';
import {insertRestaurants} from '../../support/restaurants';
import {startTestServer} from '../../support/testServer';
import {openSession} from '../../support/testSession';

export let near;
export let far;
/** Between `far` and the database. */
export let proxy;

/** Gives each test two new servers on the file's database. */
export function setUpCluster(settings = {}) {
    const environment = {LOG_LEVEL: 'silent', ...settings};
    let database;

    beforeAll(async () => {
        database = await createThrowawayDatabase();
        const db = await openDatabase(database.url);
        await insertRestaurants(db, 5);
        await db.destroy();
    });

    beforeEach(async () => {
        proxy = await FaultyProxy.start(() => database.url);
        near = await startTestServer({beside: {database}, environment});
        far = await startTestServer({beside: near, environment: {...environment, DATABASE_URL: proxy.url}});
        far.stop = once(far.stop);
    });

    afterEach(async () => {
        proxy.disarm();
        proxy.cutAll();
        await Promise.all([near.stop(), far.stop()]);
        proxy.close();
    });

    afterAll(() => database.drop());
}

/** Ada hosts from `near`, where everyone's requests go too, and Ben's socket is on `far`. */
export async function openSplitSession() {
    const session = await openSession([near, far]);
    const [ada, ben] = session.members;
    return {...session, ada, ben};
}

export const carrying = text => bytes => bytes.includes(text);

export const hears = (member, text) => member.socket.event({message: expect.objectContaining({text})});

export const storedTexts = async sessionId =>
    (await near.db.query('SELECT text FROM messages WHERE "sessionId" = $1 ORDER BY id', [sessionId])).map(
        ({text}) => text,
    );

/** Sends a message without waiting for its answer. Its text is its `clientId`. */
export const post = (member, sessionId, text) =>
    member.socket.send({type: 'chat.send', sessionId, clientId: text, text});
