import range from 'lodash/range';
import {memo, useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import ConfettiPiece from './ConfettiPiece';

const PIECES = 28;

/** Falls once over its parent. With reduced motion the fall is over before it is seen. */
export default memo(function Confetti(): ReactElement {
    const progress = useSharedValue(0);
    useEffect(() => progress.set(withTiming(1, {duration: 2600, easing: Easing.linear})), [progress]);
    return (
        <View aria-hidden style={styles.sky}>
            {range(PIECES).map(index => (
                <ConfettiPiece key={index} across={index / PIECES} progress={progress} />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    sky: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none'},
});
