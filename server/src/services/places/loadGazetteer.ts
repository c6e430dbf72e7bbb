import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import {createBrotliDecompress} from 'node:zlib';
import type {PoolClient} from 'pg';
import {from as copyFrom} from 'pg-copy-streams';
import type {DataSource, EntityManager} from 'typeorm';
import AreaName from '../../entities/AreaName';
import {AREA_NAME_COLUMNS, AREA_NAMES_FILE} from './gazetteerFiles';

/** Stores the bundled towns and ZIP codes, unless they are there already. */
export async function loadGazetteer(db: DataSource | EntityManager): Promise<void> {
    if (await db.getRepository(AreaName).exists()) {
        return;
    }
    await db.transaction(async manager => {
        // Of two servers that start together, the second waits here and then finds the work done.
        await manager.query('LOCK area_names IN EXCLUSIVE MODE');
        if (await manager.exists(AreaName)) {
            return;
        }
        const connection: PoolClient = await manager.queryRunner?.connect();
        await pipeline(
            createReadStream(AREA_NAMES_FILE),
            createBrotliDecompress({chunkSize: 256 * 1024}),
            connection.query(copyFrom(`COPY area_names ("${AREA_NAME_COLUMNS.join('", "')}") FROM STDIN`)),
        );
        await manager.query('ANALYZE area_names (key, "nodeId")');
    });
}
