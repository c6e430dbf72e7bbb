import {useEffect} from 'react';
import type {ViewStyle} from 'react-native';
import {useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle} from 'react-native-reanimated';

const DURATION_MS = 180;
const DROP = 24;

/** Fades a view in from above. Reanimated's `entering` has crashed iOS when one screen closes as another animates. */
export function useDropIn(): AnimatedStyle<ViewStyle> {
    const progress = useSharedValue(0);
    useEffect(() => progress.set(withTiming(1, {duration: DURATION_MS})), [progress]);
    return useAnimatedStyle(() => ({opacity: progress.get(), transform: [{translateY: (progress.get() - 1) * DROP}]}));
}
