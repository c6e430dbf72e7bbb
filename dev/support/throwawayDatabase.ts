import {randomBytes} from 'node:crypto';
import {
    administer,
    createDatabaseIfMissing,
    databaseName,
    localDatabaseUrl,
    siblingUrl,
} from '../../server/src/utils/database/localDatabase';

interface ThrowawayDatabase {
    url: string;
    drop(): Promise<void>;
}

/** An empty database, or a copy of the one at `templateUrl`, to which nothing may be connected. */
export async function createThrowawayDatabase(templateUrl?: string): Promise<ThrowawayDatabase> {
    const name = `noshnod_test_${randomBytes(6).toString('hex')}`;
    const url = siblingUrl(localDatabaseUrl(), name);
    await createDatabaseIfMissing(url, templateUrl && databaseName(templateUrl));
    return {url, drop: () => administer(url, admin => admin.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`))};
}
