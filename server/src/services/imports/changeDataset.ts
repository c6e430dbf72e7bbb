import type {DataSource, EntityManager} from 'typeorm';
import {exclusively} from '../../utils/database/exclusively';

/** One change at a time, across processes, and searches see all of it or none. */
export default function changeDataset<Result>(
    db: DataSource,
    change: (manager: EntityManager) => Promise<Result>,
): Promise<Result> {
    return exclusively(db, 'restaurants', () => db.transaction(change));
}
