import type {DataSource, EntityManager} from 'typeorm';

export interface Transaction {
    manager: EntityManager;
    /** For news that must not go out unless the change is stored. */
    afterCommit(announce: () => void): void;
}

export async function transact<Result>(
    db: DataSource,
    work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    const announcements: (() => void)[] = [];
    const result = await db.transaction(manager =>
        work({manager, afterCommit: announce => announcements.push(announce)}),
    );
    announcements.forEach(announce => announce());
    return result;
}
