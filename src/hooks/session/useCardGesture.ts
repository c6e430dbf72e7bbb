import type {Swipe} from '@noshnod/contract';
import {useCompetingGestures, usePanGesture, useTapGesture, type ComposedGesture} from 'react-native-gesture-handler';
import {clamp} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {decisionOfRelease} from '../../entities/session/cardStack';
import type {CardMotion} from './useCardMotion';

// A finger that moves less than this is tapping. One that moves only up or down is scrolling.
const SLOP = 8;
const HIGHEST_LIFT = 40;
const LOWEST_DIP = 16;

export function useCardGesture(
    {x, y, isDecided, moveTo}: CardMotion,
    onSwipe: (decision: Swipe['decision']) => void,
    onTap: () => void,
): ComposedGesture {
    const drag = usePanGesture({
        activeOffsetX: [-SLOP, SLOP],
        onUpdate: ({translationX, translationY}) => {
            'worklet';
            // A quick finger can land on a card that is already flying, and must not catch it.
            if (!isDecided()) {
                x.set(translationX);
                y.set(clamp(translationY / 3, -HIGHEST_LIFT, LOWEST_DIP));
            }
        },
        onDeactivate: ({translationX, velocityX, canceled}) => {
            'worklet';
            if (isDecided()) {
                return;
            }
            const decision = canceled ? null : decisionOfRelease(translationX, velocityX);
            moveTo(decision ?? 'top');
            if (decision) {
                scheduleOnRN(onSwipe, decision);
            }
        },
    });
    const tap = useTapGesture({maxDistance: SLOP, disableReanimated: true, onActivate: onTap});
    return useCompetingGestures(drag, tap);
}
