import {useMemo} from 'react';
import type SessionActions from '../../services/sessions/SessionActions';
import type {ReplicaState} from '../../services/sessions/SessionReplica';
import {useObservedInFront} from '../useObservedInFront';
import {useAccountScope} from '../useScreenContext';

/** A live session, offline too. Parts of the view that did not change keep their identity, which suits `memo`. */
export function useSession(sessionId: string): ReplicaState {
    return useObservedInFront(useAccountScope().sessions.get(sessionId).state, state => state);
}

export function useSessionActions(sessionId: string): SessionActions {
    const {sessions} = useAccountScope();
    return useMemo(() => sessions.actionsIn(sessionId), [sessions, sessionId]);
}
