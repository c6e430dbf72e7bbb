import type {Swipe} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {interpolate, useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {DECIDING_DISTANCE} from '../../../entities/session/cardStack';
import {useColors} from '../../../hooks/useColors';
import {radii, spacing} from '../../../styles/theme';

interface Props {
    decision: Swipe['decision'];
    cardX: SharedValue<number>;
}

const LOOKS = {
    like: {word: 'LIKE', icon: 'heart', fill: 'like', side: 1},
    pass: {word: 'PASS', icon: 'times', fill: 'text', side: -1},
} as const;

/** Says what letting go would do. It is solid once the card is far enough. */
export default function Stamp({decision, cardX}: Props): ReactElement {
    const {word, icon, fill, side} = LOOKS[decision];
    const backgroundColor = useColors()[fill];
    const fade = useAnimatedStyle(() => ({
        opacity: interpolate(cardX.get() * side, [DECIDING_DISTANCE / 4, DECIDING_DISTANCE], [0, 1], 'clamp'),
    }));
    return (
        <Animated.View style={[styles.stamp, styles[decision], {backgroundColor}, fade]}>
            <Icon name={icon} size={24} color="onFill" />
            <Text variant="display" color="onFill" allowFontScaling={false}>
                {word}
            </Text>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    stamp: {
        position: 'absolute',
        top: spacing.xxl + spacing.xl,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.box,
    },
    like: {left: spacing.xl, transform: [{rotate: '-12deg'}]},
    pass: {right: spacing.xl, transform: [{rotate: '12deg'}]},
});
