import {useState, type ReactElement} from 'react';
import Screen from '../../components/shell/Screen';
import type {ScreenParams} from '../../definitions/Screens';
import {useDecisionReveal} from '../../hooks/session/useDecisionReveal';
import {useSession} from '../../hooks/session/useSession';
import {useSessionTopBar} from '../../hooks/session/useSessionTopBar';
import {useNotificationPrompt} from '../../hooks/useNotificationPrompt';
import ChatPanel from './chat/ChatPanel';
import DeckPanel from './deck/DeckPanel';
import MatchesPanel from './matches/MatchesPanel';
import Notices from './show/Notices';
import PanelTabs from './show/PanelTabs';
import Unavailable from './show/Unavailable';

type Props = ScreenParams['Sessions/Show'];

/** Only the selected panel is mounted, so a swipe never pays for Matches or Chat. */
export default function SessionsShow({sessionId, panel: firstPanel}: Props): ReactElement {
    const {view} = useSession(sessionId);
    const [chosenPanel, choosePanel] = useState(firstPanel);
    useSessionTopBar(sessionId, view);
    useDecisionReveal(sessionId);
    useNotificationPrompt();
    if (!view) {
        return <Unavailable sessionId={sessionId} />;
    }
    const isSettled = view.session.status === 'ended' || view.session.decision !== null;
    const panel = chosenPanel ?? (isSettled ? 'matches' : 'deck');
    return (
        <Screen>
            <PanelTabs view={view} selected={panel} onSelect={choosePanel} />
            <Notices view={view} />
            {panel === 'deck' && <DeckPanel view={view} onShowMatches={() => choosePanel('matches')} />}
            {panel === 'matches' && <MatchesPanel view={view} />}
            {panel === 'chat' && <ChatPanel view={view} />}
        </Screen>
    );
}
