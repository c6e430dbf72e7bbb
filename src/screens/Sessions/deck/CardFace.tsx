import type {Restaurant} from '@noshnod/contract';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import PlaceCard from '../../../components/places/PlaceCard';
import {useCardGesture} from '../../../hooks/session/useCardGesture';
import type {CardMotion} from '../../../hooks/session/useCardMotion';
import type {DeckActions} from '../../../hooks/session/useDeck';
import Stamp from './Stamp';

export interface Props {
    place: Restaurant;
    plannedAt: string | null;
    actions: DeckActions;
    motion: CardMotion;
}

/** What the finger touches. It does not know its place in the stack, so it renders once for the card's whole life. */
export default memo(function CardFace({place, plannedAt, actions, motion}: Props): ReactElement {
    const gesture = useCardGesture(
        motion,
        decision => actions.swipe(place, decision),
        () => actions.open(place),
    );
    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={styles.face}>
                <View style={styles.content}>
                    <PlaceCard place={place} plannedAt={plannedAt} minPictureHeight={80} mostNameLines={2} />
                </View>
                <Stamp decision="like" cardX={motion.x} />
                <Stamp decision="pass" cardX={motion.x} />
            </View>
        </GestureDetector>
    );
});

const styles = StyleSheet.create({
    face: {flexGrow: 1},
    // A touch need not be tested against every shape of the illustration.
    content: {flexGrow: 1, pointerEvents: 'none'},
});
