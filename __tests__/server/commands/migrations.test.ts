import {createThrowawayDatabase} from '../../../dev/support/throwawayDatabase';
import {migrations} from '../../../server/src/migrations';
import {openDatabase} from '../../../server/src/utils/database/connecting';

let database, connections, db;

beforeAll(async () => {
    database = await createThrowawayDatabase();
    connections = await Promise.all([openDatabase(database.url), openDatabase(database.url)]);
    [db] = connections;
});

afterAll(async () => {
    await Promise.all(connections.map(connection => connection.destroy()));
    await database.drop();
});

test('two servers that start together migrate once', async () => {
    expect(await db.query('SELECT name FROM migrations')).toHaveLength(migrations.length);
});

test('the migrations build exactly what the entities describe', async () => {
    const {upQueries} = await db.driver.createSchemaBuilder().log();
    expect(upQueries.map(({query}) => query)).toEqual([]);
});

test('the database counts a name’s length as the contract does', async () => {
    const insert = name => db.query('INSERT INTO users ("displayName", "createdAt") VALUES ($1, now())', [name]);
    await insert('🍕'.repeat(30));
    await expect(insert('a'.repeat(31))).rejects.toThrow('check constraint');
});

test('every migration can be undone and run again', async () => {
    for (let count = 0; count < migrations.length; count++) {
        await db.undoLastMigration();
    }
    expect(await db.runMigrations()).toHaveLength(migrations.length);
});
