import {useDeferredValue, type ReactElement} from 'react';
import type {ScreenParams} from '../../definitions/Screens';
import {useDecisionReveal} from '../../hooks/session/useDecisionReveal';
import {useSession} from '../../hooks/session/useSession';
import {useSessionTopBar} from '../../hooks/session/useSessionTopBar';
import {useNotificationPrompt} from '../../hooks/useNotificationPrompt';
import Panels from './show/Panels';
import Unavailable from './show/Unavailable';

type Props = ScreenParams['Sessions/Show'];

export default function SessionsShow({sessionId, panel}: Props): ReactElement {
    // Counts, lists and the roster follow a moment later, so that they never hold up the finger on a card.
    const view = useDeferredValue(useSession(sessionId).view);
    useSessionTopBar(sessionId, view);
    useDecisionReveal(sessionId);
    useNotificationPrompt();
    return view ? <Panels view={view} firstPanel={panel} /> : <Unavailable sessionId={sessionId} />;
}
