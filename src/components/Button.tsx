import {Button as BaseButton} from '@rneui/themed';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useColors} from '../hooks/useColors';
import {radii, spacing, TOUCH_TARGET} from '../styles/theme';
import Icon, {type IconName} from './Icon';
import Text from './Text';

export interface Props {
    title: string;
    onPress(): void;
    /** A screen has one `filled` button, for its main action. */
    variant?: 'filled' | 'soft' | 'plain';
    tone?: 'primary' | 'like' | 'error';
    icon?: IconName;
    /** For a button inside a row or a box. */
    compact?: boolean;
    loading?: boolean;
    disabled?: boolean;
    /** What a screen reader says, when the title alone is not enough. */
    label?: string;
    style?: StyleProp<ViewStyle>;
}

export default function Button({
    title,
    onPress,
    variant = 'filled',
    tone = 'primary',
    icon,
    compact,
    loading,
    disabled,
    label = title,
    style,
}: Props): ReactElement {
    const colors = useColors();
    const ink = variant === 'filled' ? 'onFill' : tone;
    const fill = {backgroundColor: {filled: colors[tone], soft: colors[`${tone}Soft`], plain: 'transparent'}[variant]};
    return (
        <BaseButton
            onPress={() => onPress()}
            disabled={disabled || loading}
            aria-label={label}
            aria-busy={loading}
            radius={radii.control}
            containerStyle={[disabled && styles.disabled, style]}
            buttonStyle={[styles.button, compact && styles.compact, fill]}
            // Android's ripple takes this color. The default, white, would not show on a pale button.
            titleStyle={{color: colors[ink]}}
            disabledStyle={fill}>
            {loading ? (
                <ActivityIndicator color={colors[ink]} aria-hidden />
            ) : (
                icon && <Icon name={icon} size={compact ? 14 : 16} color={ink} />
            )}
            <Text variant={compact ? 'label' : 'heading'} color={ink} centered style={styles.title}>
                {title}
            </Text>
        </BaseButton>
    );
}

const styles = StyleSheet.create({
    button: {minHeight: 50, gap: spacing.sm, paddingHorizontal: spacing.lg},
    compact: {minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md},
    disabled: {opacity: 0.45},
    title: {flexShrink: 1},
});
