import type Session from '../../entities/Session';
import {centerOf} from '../../rules/candidates/centerOf';
import type {Point} from '../../rules/geometry';

/** A session's center, if members outside it may know it. They may not when it is where the host stood. */
export function publicCenterOf(session: Session): Point | undefined {
    return session.areaKind === 'location' ? undefined : centerOf(session);
}
