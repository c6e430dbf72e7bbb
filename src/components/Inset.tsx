import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../styles/theme';

/** A column within the screen's side margins, for whatever is not a row of a list. */
export default function Inset({style, ...rest}: ViewProps): ReactElement {
    return <View style={[styles.inset, style]} {...rest} />;
}

const styles = StyleSheet.create({
    inset: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.md},
});
