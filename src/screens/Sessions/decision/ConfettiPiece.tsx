import random from 'lodash/random';
import sample from 'lodash/sample';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {interpolate, useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {placeTints} from '../../../styles/placeTints';

interface Props {
    /** Where it starts, from 0 at the left edge to 1 at the right. */
    across: number;
    progress: SharedValue<number>;
}

export default function ConfettiPiece({across, progress}: Props): ReactElement {
    const [{backgroundColor, from, to, drift, spin}] = useState(() => ({
        backgroundColor: sample(placeTints)?.crockery,
        from: random(-160, -16),
        to: random(260, 520),
        drift: random(-50, 50),
        spin: random(-720, 720),
    }));
    const fall = useAnimatedStyle(() => ({
        opacity: interpolate(progress.get(), [0.7, 1], [1, 0], 'clamp'),
        transform: [
            {translateX: progress.get() * drift},
            {translateY: interpolate(progress.get(), [0, 1], [from, to])},
            {rotate: `${progress.get() * spin}deg`},
        ],
    }));
    return <Animated.View style={[styles.piece, {left: `${across * 100}%`, backgroundColor}, fall]} />;
}

const styles = StyleSheet.create({
    piece: {position: 'absolute', width: 8, height: 14, borderRadius: 2},
});
