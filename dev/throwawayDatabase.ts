import {randomBytes} from 'node:crypto';
import {administer, databaseName, localDatabaseUrl, siblingUrl} from '../server/src/utils/localDatabase';

export interface ThrowawayDatabase {
    url: string;
    drop(): Promise<void>;
}

/** An empty database, or a copy of the one at `templateUrl`, to which nothing may be connected. */
export async function createThrowawayDatabase(templateUrl?: string): Promise<ThrowawayDatabase> {
    const name = `noshnod_test_${randomBytes(6).toString('hex')}`;
    const url = siblingUrl(localDatabaseUrl(), name);
    const template = templateUrl ? databaseName(templateUrl) : 'template0';
    await administer(url, admin => admin.query(`CREATE DATABASE ${name} TEMPLATE "${template}" ENCODING 'UTF8'`));
    return {url, drop: () => administer(url, admin => admin.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`))};
}
