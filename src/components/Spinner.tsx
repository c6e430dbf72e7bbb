import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useColors} from '../hooks/useColors';
import {spacing} from '../styles/theme';

export default function Spinner(): ReactElement {
    return (
        <ActivityIndicator
            accessibilityLabel="Loading"
            size="large"
            color={useColors().primary}
            style={styles.spinner}
        />
    );
}

const styles = StyleSheet.create({
    spinner: {padding: spacing.xxl},
});
