import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {radii, spacing, tones, type Tone} from '../styles/theme';
import Icon, {type IconName} from './Icon';
import Text from './Text';

interface Props {
    message: string;
    tone?: Tone;
    icon?: IconName;
    /** Compact buttons: beside the message where there is room, and otherwise under it. */
    children?: ReactNode;
}

export default function HintBox({message, tone = 'neutral', icon = 'info-circle', children}: Props): ReactElement {
    const {ink, fill} = tones[tone];
    const backgroundColor = useColors()[fill];
    return (
        <View role={tone === 'error' ? 'alert' : undefined} style={[styles.box, {backgroundColor}]}>
            <View style={styles.line}>
                <Icon name={icon} size={16} color={ink} />
                <Text variant="caption" style={styles.message}>
                    {message}
                </Text>
            </View>
            {children ? <View style={styles.actions}>{children}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        padding: spacing.md,
        gap: spacing.sm,
        borderRadius: radii.box,
    },
    line: {flexGrow: 1, flexShrink: 1, flexBasis: 230, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    message: {flex: 1},
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: spacing.sm,
        maxWidth: '100%',
        marginVertical: -spacing.xs,
    },
});
