import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import type {CardPosition} from '../../../entities/session/cardStack';
import {useCardMotion} from '../../../hooks/session/useCardMotion';
import CardFace, {type Props as FaceProps} from './CardFace';

interface Props extends Omit<FaceProps, 'motion'> {
    position: CardPosition;
}

/** A card that moves to wherever its `position` says, whether a drag, a button or Undo changed it. */
export default memo(function Card({position, ...face}: Props): ReactElement {
    const {motion, style} = useCardMotion(position);
    return (
        <Animated.View
            aria-hidden
            testID={`${position}-card`}
            style={[styles.card, position !== 'top' && styles.untouchable, style]}>
            <CardFace {...face} motion={motion} />
        </Animated.View>
    );
});

const styles = StyleSheet.create({
    // The margin piles up the cards of a row, which unlike absolute ones still make it as tall as large text needs.
    card: {width: '100%', marginRight: '-100%', transformOrigin: 'center bottom'},
    untouchable: {pointerEvents: 'none'},
});
