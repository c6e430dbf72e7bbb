import type {PoolConfig} from 'pg';
import {DataSource} from 'typeorm';
import {entities} from '../../entities';
import {migrations} from '../../migrations';
import OperatorError from '../OperatorError';
import {exclusively} from './exclusively';

export function describeDatabase(url: string, pool?: PoolConfig): DataSource {
    return new DataSource({
        type: 'postgres',
        url,
        entities,
        migrations,
        // Selects gen_random_uuid(), which PostgreSQL has built in. Migrations install the extensions that we need.
        uuidExtension: 'pgcrypto',
        installExtensions: false,
        connectTimeoutMS: 10_000,
        applicationName: 'noshnod',
        // Without this, a query to a database host that has vanished would hold its connection forever.
        extra: {keepAlive: true, keepAliveInitialDelayMillis: 10_000, ...pool},
    });
}

export async function connect(db: DataSource, url: string): Promise<DataSource> {
    try {
        return await db.initialize();
    } catch (error) {
        const {message, code} = error as NodeJS.ErrnoException;
        throw new OperatorError(
            `Cannot use PostgreSQL at ${new URL(url).host} (${message || code}): start it, or set DATABASE_URL to its address.`,
        );
    }
}

/** In any other encoding, PostgreSQL would miscount or refuse the names and messages that people type. */
async function requireUtf8(db: DataSource): Promise<void> {
    const [{server_encoding: encoding}] = await db.query('SHOW server_encoding');
    if (encoding !== 'UTF8') {
        throw new OperatorError(`The database is encoded in ${encoding}: make one with createdb -E UTF8 -T template0.`);
    }
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(url: string): Promise<DataSource> {
    const db = await connect(describeDatabase(url), url);
    try {
        await requireUtf8(db);
        await exclusively(db, 'migrations', () => db.runMigrations());
    } catch (error) {
        await db.destroy();
        throw error;
    }
    return db;
}
