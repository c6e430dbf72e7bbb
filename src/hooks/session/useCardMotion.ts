import {useEffect, useMemo} from 'react';
import {useWindowDimensions, type ViewStyle} from 'react-native';
import {
    Easing,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withSpring,
    withTiming,
    type AnimatedStyle,
    type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import type {CardPosition} from '../../entities/session/cardStack';

/** A card's whereabouts, which live on the UI thread so that a drag renders nothing. Its functions are worklets. */
export interface CardMotion {
    x: SharedValue<number>;
    y: SharedValue<number>;
    /** True from the release on, which is before React hears of it. */
    isDecided(): boolean;
    moveTo(position: CardPosition): void;
}

const SIDES = {beneath: 0, top: 0, like: 1, pass: -1};
const FLIGHT = {duration: 380, easing: Easing.out(Easing.quad)};
const SPRING = {damping: 26, stiffness: 280, mass: 1};
const DEGREES_PER_POINT = 0.05;

export function useCardMotion(position: CardPosition): {motion: CardMotion; style: AnimatedStyle<ViewStyle>} {
    const offScreen = useWindowDimensions().width * 1.25;
    const tilt = useReducedMotion() ? 0 : DEGREES_PER_POINT;
    const heading = useSharedValue(position);
    const x = useSharedValue(SIDES[position] * offScreen);
    const y = useSharedValue(0);
    const depth = useSharedValue(position === 'beneath' ? 1 : 0);

    const motion = useMemo(() => {
        const moveTo = (target: CardPosition): void => {
            'worklet';
            heading.set(target);
            depth.set(withSpring(target === 'beneath' ? 1 : 0, SPRING));
            if (SIDES[target] === 0) {
                x.set(withSpring(0, SPRING));
                y.set(withSpring(0, SPRING));
            } else {
                x.set(withTiming(SIDES[target] * offScreen, FLIGHT));
            }
        };
        const isDecided = (): boolean => {
            'worklet';
            return SIDES[heading.get()] !== 0;
        };
        return {x, y, isDecided, moveTo};
    }, [x, y, depth, heading, offScreen]);

    const {moveTo} = motion;
    useEffect(() => {
        scheduleOnUI(() => {
            'worklet';
            if (heading.get() !== position) {
                moveTo(position);
            }
        });
    }, [heading, moveTo, position]);

    const style = useAnimatedStyle(() => ({
        opacity: Math.abs(x.get()) < offScreen ? 1 : 0,
        transform: [
            {translateX: x.get()},
            {translateY: y.get() + depth.get() * 8},
            {rotate: `${x.get() * tilt}deg`},
            {scale: 1 - depth.get() * 0.06},
        ],
    }));
    return {motion, style};
}
