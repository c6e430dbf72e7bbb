import type {RouteInput} from '@noshnod/contract';
import type {EntityManager} from 'typeorm';
import Membership from '../../entities/Membership';
import Message from '../../entities/Message';
import Participant from '../../entities/Participant';
import Photo from '../../entities/Photo';
import Report from '../../entities/Report';
import Session from '../../entities/Session';
import Refusal from '../../utils/Refusal';
import type {Context} from '../Context';
import {lockPair} from './pairs';

/** A message can be reported only by someone who can read it. */
async function readMessage(
    manager: EntityManager,
    readerId: string,
    which: Pick<Message, 'sessionId' | 'id' | 'senderId'>,
): Promise<string> {
    const message = await manager
        .createQueryBuilder(Message, 'message')
        .innerJoin(Session, 'session', 'session.id = message.sessionId')
        .innerJoin(Participant, 'reader', 'reader.sessionId = session.id AND reader.userId = :readerId', {readerId})
        .innerJoin(Membership, 'member', 'member.groupId = session.groupId AND member.userId = reader.userId')
        .where(which)
        .getOne();
    if (!message) {
        throw new Refusal('not_found', 'That message is gone. You can still report the person.');
    }
    return message.text;
}

export function fileReport(
    {db, clock}: Context,
    reporterId: string,
    {userId: reportedId, reason, message}: RouteInput<'report'>,
): Promise<void> {
    return db.transaction(async manager => {
        const {other} = await lockPair(manager, reporterId, reportedId);
        const photo = await manager.findOneBy(Photo, {userId: reportedId});
        await manager.insert(Report, {
            reporterId,
            reportedId,
            reason,
            displayName: other.displayName,
            photoJpeg: photo?.jpeg,
            messageText: message && (await readMessage(manager, reporterId, {...message, senderId: reportedId})),
            createdAt: clock.now(),
        });
    });
}

/** The oldest open reports, and how many are open in all. */
export function listReports({db}: Context, count: number): Promise<[Report[], number]> {
    return db.manager.findAndCount(Report, {order: {createdAt: 'ASC'}, take: count});
}

/** Deletes a report with its copies. False when there is no such report. */
export async function closeReport({db}: Context, id: string): Promise<boolean> {
    const {affected} = await db.manager.delete(Report, {id});
    return Boolean(affected);
}
