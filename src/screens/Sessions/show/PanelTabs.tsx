import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SessionPanel} from '../../../definitions/Screens';
import {unreadCount} from '../../../entities/chat/messages';
import type {SessionView} from '../../../entities/session/SessionView';
import PanelTab from './PanelTab';

interface Props {
    view: SessionView;
    selected: SessionPanel;
    onSelect(panel: SessionPanel): void;
}

const PANELS = ['deck', 'matches', 'chat'] as const;

export default function PanelTabs({view, selected, onSelect}: Props): ReactElement {
    const counts = {
        deck: view.session.status === 'active' ? view.cards.length : 0,
        matches: view.matches.length,
        chat: unreadCount(view),
    };
    return (
        <View role="tablist" aria-label="Session" style={styles.tabs}>
            {PANELS.map(panel => (
                <PanelTab
                    key={panel}
                    panel={panel}
                    count={counts[panel]}
                    isSelected={panel === selected}
                    onSelect={onSelect}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: {flexDirection: 'row'},
});
