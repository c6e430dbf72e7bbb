import type {EntityManager, EntityTarget, ObjectLiteral, QueryDeepPartialEntity} from 'typeorm';

/** False when a unique constraint holds such a row already. Unlike a failed insert, that leaves a transaction usable. */
export async function insertIfNew<Entity extends ObjectLiteral>(
    manager: EntityManager,
    entity: EntityTarget<Entity>,
    row: QueryDeepPartialEntity<Entity>,
): Promise<boolean> {
    const {raw} = await manager
        .createQueryBuilder()
        .insert()
        .into(entity)
        .values(row)
        .orIgnore()
        .returning('1')
        .execute();
    return raw.length > 0;
}
