import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useIsInFront} from '../../hooks/useInFront';
import {useObserved} from '../../hooks/useObserved';
import {useApp} from '../../hooks/useScreenContext';
import {spacing, TOUCH_TARGET} from '../../styles/theme';
import ToastCard from './ToastCard';

/** Only the screen in front shows toasts, so those that arrive in the background wait for the user's return. */
export default function ToastStack(): ReactElement | null {
    const app = useApp();
    const toasts = useObserved(app.toasts.shown);
    const isInFront = useIsInFront();
    if (!isInFront || toasts.length === 0) {
        return null;
    }
    const hasPanelTabs = app.device.navigator.visible.getState()?.name === 'Sessions/Show';
    return (
        <SafeAreaView edges={['top']} style={[styles.stack, hasPanelTabs && styles.underPanelTabs]}>
            {toasts.map(toast => (
                <ToastCard key={toast.id} toast={toast} />
            ))}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    stack: {
        position: 'absolute',
        top: spacing.sm,
        left: spacing.md,
        right: spacing.md,
        gap: spacing.sm,
        pointerEvents: 'box-none',
    },
    // Low enough to leave a session's Deck, Matches and Chat tabs within reach.
    underPanelTabs: {top: TOUCH_TARGET + spacing.sm},
});
