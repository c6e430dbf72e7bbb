import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {radii, spacing, tones, type Tone} from '../styles/theme';
import Icon, {type IconName} from './Icon';
import Text from './Text';

interface Props {
    children: string;
    tone?: Tone;
    icon?: IconName;
}

/** A short label that cannot be tapped: a status, a role or a count. */
export default function Pill({children, tone = 'neutral', icon}: Props): ReactElement {
    const {ink, fill} = tones[tone];
    const backgroundColor = useColors()[fill];
    return (
        <View style={[styles.pill, {backgroundColor}]}>
            {icon && <Icon name={icon} size={10} color={ink} />}
            <Text variant="tiny" color={ink} numberOfLines={1} style={styles.text}>
                {children}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        maxWidth: '100%',
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.round,
    },
    text: {flexShrink: 1},
});
