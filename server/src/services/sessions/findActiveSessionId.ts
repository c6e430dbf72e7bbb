import type {EntityManager} from 'typeorm';
import Session from '../../entities/Session';

export async function findActiveSessionId(manager: EntityManager, groupId: string): Promise<string | undefined> {
    return (await manager.findOne(Session, {select: {id: true}, where: {groupId, status: 'active'}}))?.id;
}
