import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useColors} from '../../hooks/useColors';
import {useDropIn} from '../../hooks/useDropIn';
import {useApp} from '../../hooks/useScreenContext';
import type {ShownToast} from '../../services/Toasts';
import {radii, RAISED_SHADOW, spacing, TOUCH_TARGET} from '../../styles/theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    toast: ShownToast;
}

const LOOKS = {
    info: {fill: 'text', icon: 'info-circle', durationMs: 4000},
    match: {fill: 'like', icon: 'heart', durationMs: 5000},
    error: {fill: 'error', icon: 'exclamation-circle', durationMs: 8000},
} as const;

export default function ToastCard({toast: {id, tone, title, body, destination, seenAt}}: Props): ReactElement {
    const {toasts, router} = useApp();
    const {fill, icon, durationMs} = LOOKS[tone];
    const backgroundColor = useColors()[fill];
    const dropIn = useDropIn();
    useAnnouncement(seenAt ? undefined : [title, body].join(' '));
    useEffect(() => {
        if (!seenAt) {
            return toasts.markSeen(id);
        }
        const timer = setTimeout(() => toasts.dismiss(id), seenAt + durationMs - Date.now());
        return () => clearTimeout(timer);
    }, [toasts, id, seenAt, durationMs]);

    const open = (): void => {
        toasts.dismiss(id);
        if (destination) {
            router.open(destination);
        }
    };
    return (
        <Animated.View role="alert" style={dropIn}>
            <Touchable
                onPress={open}
                accessibilityHint={destination ? 'Opens it' : 'Dismisses this'}
                style={[styles.toast, {backgroundColor}]}>
                <Icon name={icon} color="onFill" />
                <View style={styles.words}>
                    <Text variant="heading" color="onFill">
                        {title}
                    </Text>
                    {!!body && (
                        <Text variant="caption" color="onFill" numberOfLines={4}>
                            {body}
                        </Text>
                    )}
                </View>
                {destination && <Icon name="chevron-right" size={13} color="onFill" />}
            </Touchable>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.box,
        boxShadow: RAISED_SHADOW,
    },
    words: {flex: 1},
});
