import {makeStyles} from '@rneui/themed';
import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useColors} from '../../hooks/useColors';
import {radii, spacing, typography} from '../../styles/theme';
import Text, {LARGEST_TEXT_SCALE} from '../Text';

export interface Props extends TextInputProps {
    label: string;
    hint?: string;
    error?: string;
    /** Inside the field, on the right. */
    accessory?: ReactNode;
    ref?: Ref<TextInput>;
}

export default function TextField({
    label,
    hint,
    error,
    accessory,
    style,
    onFocus,
    onBlur,
    ...input
}: Props): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);
    useAnnouncement(error);
    const remark = error ?? hint;
    const borderColor = error ? colors.error : colors[isFocused ? 'primary' : 'outline'];
    return (
        <View style={styles.field}>
            <Text variant="label" aria-hidden>
                {label}
            </Text>
            <View style={[styles.box, {borderColor}, isFocused && {boxShadow: `0 0 0 1px ${borderColor}`}]}>
                <TextInput
                    aria-label={label}
                    accessibilityHint={remark}
                    placeholderTextColor={colors.muted}
                    cursorColor={colors.primary}
                    maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
                    style={[styles.input, input.multiline && styles.multiline, style]}
                    onFocus={event => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={event => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    {...input}
                />
                {accessory}
            </View>
            {!!remark && (
                <Text variant="caption" color={error ? 'error' : 'muted'}>
                    {remark}
                </Text>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    field: {gap: spacing.xs},
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 1,
        borderRadius: radii.control,
        backgroundColor: colors.surface,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        padding: spacing.md,
        fontSize: typography.body.fontSize,
        color: colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multiline: {minHeight: 88, textAlignVertical: 'top'},
}));
