import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import Text from './Text';

interface Props {
    title: string;
    subtitle: string;
    leading?: ReactNode;
    trailing?: ReactNode;
}

export default function PanelHeader({title, subtitle, leading, trailing}: Props): ReactElement {
    return (
        <View style={styles.header}>
            {leading}
            <View style={styles.words}>
                <Text variant="heading" numberOfLines={3}>
                    {title}
                </Text>
                <Text variant="caption" color="muted">
                    {subtitle}
                </Text>
            </View>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    words: {flex: 1, gap: 2},
});
