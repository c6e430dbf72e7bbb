import {useEffect} from 'react';
import {isSameDay} from '../../entities/dates';
import {useIsInFront} from '../useInFront';
import {useNavigation} from '../useNavigation';
import {useSession, useSessionActions} from './useSession';

function useHasNews(sessionId: string): boolean {
    const {view} = useSession(sessionId);
    const decision = view?.session.decision;
    // A phone that was away for days should not celebrate a meal that is long over.
    const endedAt = view?.session.endedAt;
    const isOver = !!endedAt && !isSameDay(endedAt, new Date().toISOString());
    return useIsInFront() && !isOver && !!decision && decision.decidedAt !== view.seenDecidedAt;
}

/** Opens a new or changed decision over the current screen, as soon as the user is looking. */
export function useDecisionReveal(sessionId: string): void {
    const navigation = useNavigation();
    const hasNews = useHasNews(sessionId);
    useEffect(() => {
        if (hasNews) {
            navigation.push('Sessions/Decision', {sessionId});
        }
    }, [hasNews, navigation, sessionId]);
}

/** For the screen that shows the decision, so that it is revealed only once. */
export function useDecisionSeen(sessionId: string): void {
    const actions = useSessionActions(sessionId);
    const hasNews = useHasNews(sessionId);
    useEffect(() => {
        if (hasNews) {
            actions.markDecisionSeen();
        }
    }, [hasNews, actions]);
}
