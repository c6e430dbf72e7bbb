import {lastSetupSchema, type Group, type LastSetup} from '@noshnod/contract';
import type {EntityManager} from 'typeorm';
import Session from '../../entities/Session';
import {publicCenterOf} from './publicCenterOf';
import {summarizeSessions} from './summarizeSessions';

type Latest = Pick<Group, 'latestSession' | 'lastSetup'>;

const NEWEST_OF_EACH_GROUP = `ARRAY(
    SELECT (SELECT id FROM sessions WHERE "groupId" = wanted ORDER BY "startedAt" DESC, "endedAt" DESC LIMIT 1)
    FROM unnest(CAST(:groupIds AS uuid[])) AS wanted
)`;

function toLastSetup(session: Session): LastSetup {
    const center = publicCenterOf(session);
    const area = center ? {label: session.areaLabel, ...center} : null;
    // The schema drops every field that it does not name.
    return lastSetupSchema.parse({...session, area});
}

/** Each group's newest session and the choices that it was started with. Both are null before its first. */
export async function describeLatestSessions(
    manager: EntityManager,
    groupIds: readonly string[],
): Promise<Map<string, Latest>> {
    const sessions = await manager
        .createQueryBuilder(Session, 'session')
        .where(`session.id = ANY(${NEWEST_OF_EACH_GROUP})`, {groupIds})
        .getMany();
    const summaries = await summarizeSessions(manager, sessions);
    return new Map(
        groupIds.map(id => {
            const session = sessions.find(({groupId}) => groupId === id);
            const latestSession = summaries.find(({groupId}) => groupId === id) ?? null;
            return [id, {latestSession, lastSetup: session ? toLastSetup(session) : null}];
        }),
    );
}
