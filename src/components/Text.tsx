import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {useColors} from '../hooks/useColors';
import {typography, type ColorName} from '../styles/theme';

interface Props extends TextProps {
    variant?: keyof typeof typography;
    color?: ColorName;
    centered?: boolean;
    /** For a message or a note, which runs in the direction of its own script. */
    asTyped?: boolean;
}

export const LARGEST_TEXT_SCALE = 2;

export default function Text({
    variant = 'body',
    color = 'text',
    centered,
    asTyped,
    style,
    ...rest
}: Props): ReactElement {
    const colors = useColors();
    return (
        <NativeText
            maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
            style={[
                styles[variant],
                {color: colors[color]},
                !asTyped && styles.leftToRight,
                centered && styles.centered,
                style,
            ]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    ...typography,
    // Left to itself, a line that starts with a right-to-left name would jump to the right, its words reordered.
    leftToRight: {textAlign: 'left', writingDirection: 'ltr'},
    centered: {textAlign: 'center'},
});
