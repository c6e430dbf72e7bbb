import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Inset from '../../../components/Inset';
import Text from '../../../components/Text';
import {spacing} from '../../../styles/theme';

interface Props {
    title?: string;
    hint?: string;
    children?: ReactNode;
}

export default function FilterGroup({title, hint, children}: Props): ReactElement {
    return (
        <Inset style={styles.group}>
            {!!title && (
                <Text role="heading" variant="label">
                    {title}
                </Text>
            )}
            {children}
            {!!hint && (
                <Text variant="caption" color="muted">
                    {hint}
                </Text>
            )}
        </Inset>
    );
}

const styles = StyleSheet.create({
    group: {gap: spacing.sm, paddingTop: spacing.lg},
});
