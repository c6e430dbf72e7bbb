import type {ReactElement} from 'react';
import {decidedPlace} from '../../../entities/session/outcome';
import {isActiveHost, isDropped} from '../../../entities/session/roster';
import type {SessionView} from '../../../entities/session/SessionView';
import {useNavigation} from '../../../hooks/useNavigation';
import JoinRequests from './JoinRequests';
import NoticeBar from './NoticeBar';

interface Props {
    view: SessionView;
}

/** What holds for the whole session, whichever panel is shown. */
export default function Notices({view}: Props): ReactElement {
    const navigation = useNavigation();
    const {id: sessionId, status} = view.session;
    const decision = decidedPlace(view);
    return (
        <>
            {status === 'ended' && (
                <NoticeBar
                    tone="neutral"
                    icon="history"
                    message="This session has ended"
                    action={view.matches.length > 0 ? 'Rate places' : 'History'}
                    onPress={() => navigation.push('History/Show', {sessionId})}
                />
            )}
            {decision && (
                <NoticeBar
                    tone="like"
                    icon="map-marker-alt"
                    message={`It's decided: ${decision.name}${decision.isSample ? ' (Sample)' : ''}`}
                    action="View"
                    onPress={() => navigation.push('Sessions/Decision', {sessionId})}
                />
            )}
            {status === 'active' && !decision && isDropped(view, view.userId) && (
                <NoticeBar
                    tone="neutral"
                    icon="user-clock"
                    message="Your swipes aren't being counted"
                    action="Why?"
                    onPress={() => navigation.push('Sessions/People', {sessionId})}
                />
            )}
            {isActiveHost(view) && view.joinRequestIds.length > 0 && <JoinRequests view={view} />}
        </>
    );
}
