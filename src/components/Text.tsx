import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {useColors} from '../hooks/useColors';
import {typography, type ColorName} from '../styles/theme';

interface Props extends TextProps {
    variant?: keyof typeof typography;
    color?: ColorName;
    centered?: boolean;
}

export const LARGEST_TEXT_SCALE = 2;

export default function Text({variant = 'body', color = 'text', centered, style, ...rest}: Props): ReactElement {
    const colors = useColors();
    return (
        <NativeText
            maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
            style={[styles[variant], {color: colors[color]}, centered && styles.centered, style]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    ...typography,
    centered: {textAlign: 'center'},
});
