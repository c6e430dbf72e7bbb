import type {EntityManager} from 'typeorm';
import Message from '../../entities/Message';
import Session from '../../entities/Session';

/** Others still need the note and the center while a session is active, so those go when it ends. */
export async function eraseSessionTraces(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(Message, {senderId: userId});
    await manager.update(Session, {authorId: userId}, {erasesAtEnd: true});
    await eraseEndedSetups(manager);
}

export async function eraseEndedSetups(manager: EntityManager): Promise<void> {
    const unlessLocated = (column: string) => () => `CASE WHEN "areaKind" <> 'location' THEN "${column}" END`;
    await manager.update(
        Session,
        {erasesAtEnd: true, status: 'ended'},
        {erasesAtEnd: false, note: null, centerLat: unlessLocated('centerLat'), centerLon: unlessLocated('centerLon')},
    );
}
