import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../styles/theme';
import Text from './Text';

interface Props {
    children: string;
}

export default function SectionTitle({children}: Props): ReactElement {
    return (
        <Text role="heading" variant="label" color="muted" style={styles.title}>
            {children}
        </Text>
    );
}

const styles = StyleSheet.create({
    title: {paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.xs},
});
