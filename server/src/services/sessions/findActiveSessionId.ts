import type {EntityManager} from 'typeorm';

export async function findActiveSessionId(manager: EntityManager, groupId: string): Promise<string | undefined> {
    const [session] = await manager.query<{id: string}[]>(
        `SELECT id FROM sessions WHERE "groupId" = $1 AND status = 'active'`,
        [groupId],
    );
    return session?.id;
}
