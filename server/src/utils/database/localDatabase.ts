import {userInfo} from 'node:os';
import {escapeIdentifier} from 'pg';
import {DataSource} from 'typeorm';
import {connect} from './connecting';

/** Where development, the import and the tests look: `DATABASE_URL`, or else PostgreSQL on localhost. */
export function localDatabaseUrl(): string {
    const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
    return process.env.DATABASE_URL || `postgres://${user}@localhost/noshnod_dev`;
}

/** The address of another database on the same server. */
export function siblingUrl(url: string, name: string): string {
    const sibling = new URL(url);
    sibling.pathname = `/${name}`;
    return sibling.href;
}

export function databaseName(url: string): string {
    return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** Runs `work` on the server's maintenance database, from where others are created and dropped. */
export async function administer(url: string, work: (admin: DataSource) => Promise<unknown>): Promise<void> {
    const admin = await connect(new DataSource({type: 'postgres', url: siblingUrl(url, 'postgres')}), url);
    try {
        await work(admin);
    } finally {
        await admin.destroy();
    }
}

/** Names the encoding, because PostgreSQL installed without a locale, as in many containers, defaults to ASCII. */
export function createDatabaseIfMissing(url: string, template = 'template0'): Promise<void> {
    const name = databaseName(url);
    return administer(url, async admin => {
        const [existing] = await admin.query('SELECT FROM pg_database WHERE datname = $1', [name]);
        if (!existing) {
            await admin.query(
                `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8'`,
            );
        }
    });
}
