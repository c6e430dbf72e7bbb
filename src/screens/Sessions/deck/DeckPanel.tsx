import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {deckSize} from '../../../entities/session/deck';
import type {SessionView} from '../../../entities/session/SessionView';
import {useDeck} from '../../../hooks/session/useDeck';
import RosterStrip from '../show/RosterStrip';
import CardStack from './CardStack';
import Closed from './Closed';
import Controls from './Controls';
import Done from './Done';
import EmptyDeck from './EmptyDeck';
import Note from './Note';
import Progress from './Progress';

interface Props {
    view: SessionView;
    onShowMatches(): void;
}

export default function DeckPanel({view, onShowMatches}: Props): ReactElement {
    const {session, participants, people, cards, undoableClientId} = view;
    const actions = useDeck(view);
    if (session.status === 'ended') {
        return <Closed onShowMatches={onShowMatches} />;
    }
    const wasDealt = deckSize(view) > 0;
    return (
        <>
            {/* It scrolls only where large text leaves the card too little room. */}
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                {wasDealt && <RosterStrip sessionId={session.id} participants={participants} people={people} />}
                {!!session.note && <Note text={session.note} />}
                <View style={styles.table}>
                    {wasDealt && cards.length === 0 && <Done view={view} onShowMatches={onShowMatches} />}
                    {wasDealt ? <CardStack view={view} actions={actions} /> : <EmptyDeck view={view} />}
                </View>
                {wasDealt && <Progress view={view} />}
            </ScrollView>
            {wasDealt && <Controls hasCards={cards.length > 0} canUndo={undoableClientId !== null} actions={actions} />}
        </>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, overflow: 'hidden'},
    table: {flexGrow: 1, justifyContent: 'center', zIndex: 1},
});
