import {memo, useState, type ReactElement} from 'react';
import Screen from '../../../components/shell/Screen';
import type {SessionPanel} from '../../../definitions/Screens';
import type {SessionView} from '../../../entities/session/SessionView';
import ChatPanel from '../chat/ChatPanel';
import DeckPanel from '../deck/DeckPanel';
import MatchesPanel from '../matches/MatchesPanel';
import Notices from './Notices';
import PanelTabs from './PanelTabs';

interface Props {
    view: SessionView;
    firstPanel?: SessionPanel;
}

/** Only the selected panel is mounted, so a swipe never pays for Matches or Chat. */
export default memo(function Panels({view, firstPanel}: Props): ReactElement {
    const [chosenPanel, choosePanel] = useState(firstPanel);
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
});
