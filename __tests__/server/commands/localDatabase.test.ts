import {createThrowawayDatabase} from '../../../dev/support/throwawayDatabase';
import {openDatabase} from '../../../server/src/utils/database/connecting';
import {administer, createDatabaseIfMissing, databaseName} from '../../../server/src/utils/database/localDatabase';

let database;

beforeEach(async () => {
    database = await createThrowawayDatabase();
    await database.drop();
});

afterEach(() => database.drop());

test('a missing database is created in UTF-8', async () => {
    await createDatabaseIfMissing(database.url);
    const db = await openDatabase(database.url);
    expect(await db.query('SHOW server_encoding')).toEqual([{server_encoding: 'UTF8'}]);
    await db.destroy();
});

test('an existing database is left alone, and refused if it is in another encoding', async () => {
    await administer(database.url, admin =>
        admin.query(`CREATE DATABASE ${databaseName(database.url)} TEMPLATE template0 LOCALE 'C' ENCODING 'SQL_ASCII'`),
    );
    await createDatabaseIfMissing(database.url);
    await expect(openDatabase(database.url)).rejects.toThrow('encoded in SQL_ASCII');
});
