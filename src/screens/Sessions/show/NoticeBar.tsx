import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Icon, {type IconName} from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {useColors} from '../../../hooks/useColors';
import {spacing, tones, TOUCH_TARGET, type Tone} from '../../../styles/theme';

interface Props {
    tone: Tone;
    icon: IconName;
    message: string;
    /** A word for what a tap does. */
    action: string;
    onPress(): void;
}

/** One line of news, slim enough to leave the card its room. */
export default function NoticeBar({tone, icon, message, action, onPress}: Props): ReactElement {
    const {ink, fill} = tones[tone];
    const backgroundColor = useColors()[fill];
    return (
        <Touchable onPress={() => onPress()} style={[styles.bar, {backgroundColor}]}>
            <Icon name={icon} size={14} color={ink} />
            <Text variant="caption" numberOfLines={2} style={styles.message}>
                {message}
            </Text>
            <Text variant="label" color={tone === 'neutral' ? 'primary' : ink}>
                {action}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
    },
    message: {flex: 1},
});
