import type {EntityManager} from 'typeorm';

const SQL = `
    SELECT sign_ins.id FROM sign_ins JOIN users ON users.id = "userId"
    WHERE sign_ins.id = ANY($1) AND "deletedAt" IS NULL AND "suspendedAt" IS NULL`;

/** Which of these sign-ins `authenticate` would still accept. */
export async function listGoodSignInIds(manager: EntityManager, signInIds: readonly string[]): Promise<Set<string>> {
    return new Set((await manager.query<{id: string}[]>(SQL, [signInIds])).map(({id}) => id));
}
