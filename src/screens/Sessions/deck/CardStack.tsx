import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {movedCards, stackedCards} from '../../../entities/session/cardStack';
import type {SessionView} from '../../../entities/session/SessionView';
import {useCardAccessibility} from '../../../hooks/session/useCardAccessibility';
import type {DeckActions} from '../../../hooks/session/useDeck';
import {useSession} from '../../../hooks/session/useSession';
import {spacing} from '../../../styles/theme';
import Card from './Card';

interface Props {
    view: SessionView;
    actions: DeckActions;
}

export default function CardStack({view, actions}: Props): ReactElement {
    const {cards, session} = view;
    const accessibility = useCardAccessibility(cards[0], session.openAt, actions);
    // `view` lags behind, but the cards must move at once.
    const latest = useSession(session.id).view ?? view;
    // A wider window, as on a phone that unfolds, would show the swiped cards. The key lays them out again.
    const {width} = useWindowDimensions();
    return (
        <View key={width} {...accessibility} style={[styles.stack, cards.length === 0 && styles.spent]}>
            {movedCards(stackedCards(view), stackedCards(latest)).map(card => (
                <Card key={card.place.id} {...card} plannedAt={session.openAt} actions={actions} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: {flexGrow: 1, flexDirection: 'row', marginHorizontal: spacing.lg},
    // The last card flies off over whatever takes the stack's place.
    spent: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
