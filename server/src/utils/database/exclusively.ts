import type {DataSource, EntityManager} from 'typeorm';

/** Runs `work` while no other process runs work of the same name on this database. */
export async function exclusively<Result>(
    db: DataSource,
    name: string,
    work: (holder: EntityManager) => Promise<Result>,
): Promise<Result> {
    return db.transaction(async holder => {
        await holder.query('SELECT pg_advisory_xact_lock(hashtext($1))', [name]);
        return work(holder);
    });
}
