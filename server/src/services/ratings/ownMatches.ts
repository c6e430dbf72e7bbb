import type {EntityManager, SelectQueryBuilder} from 'typeorm';
import Match from '../../entities/Match';
import Membership from '../../entities/Membership';
import Participant from '../../entities/Participant';
import Session from '../../entities/Session';

/** What a user may rate: each `match` of an ended `session` that they took part in, in one of their groups. */
export function selectOwnMatches(manager: EntityManager, userId: string): SelectQueryBuilder<Session> {
    return manager
        .createQueryBuilder(Session, 'session')
        .innerJoin(Membership, 'membership', 'membership.groupId = session.groupId AND membership.userId = :userId')
        .innerJoin(Participant, 'participant', 'participant.sessionId = session.id AND participant.userId = :userId')
        .innerJoin(Match, 'match', 'match.sessionId = session.id')
        .where({status: 'ended'})
        .setParameters({userId});
}
