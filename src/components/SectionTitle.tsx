import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import Text from './Text';

interface Props {
    children: string;
}

export default function SectionTitle({children}: Props): ReactElement {
    return (
        <View style={styles.title}>
            <Text role="heading" variant="label" color="muted">
                {children}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    title: {paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.xs},
});
