import type {ReactElement} from 'react';
import EmptyState from '../../../components/EmptyState';
import ScrollScreen from '../../../components/shell/ScrollScreen';
import Spinner from '../../../components/Spinner';
import {useSession} from '../../../hooks/session/useSession';
import {useIsOffline} from '../../../hooks/useConnection';
import Denied from './Denied';

interface Props {
    sessionId: string;
}

/** The whole screen, for as long as the phone has no copy of the session. */
export default function Unavailable({sessionId}: Props): ReactElement {
    const {denial} = useSession(sessionId);
    const waiting = useIsOffline() ? (
        <EmptyState
            icon="plane"
            title="This session isn't on your phone yet"
            message="Check your connection. It will open by itself once you're back online."
        />
    ) : (
        <Spinner />
    );
    return <ScrollScreen>{denial ? <Denied sessionId={sessionId} /> : waiting}</ScrollScreen>;
}
