import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import Icon, {type IconName} from './Icon';
import Inset from './Inset';
import Text from './Text';

export type Point = [icon: IconName, text: string];

interface Props {
    points: readonly Point[];
}

/** What follows from a step that the user is about to take. It brings its own margins. */
export default function Points({points}: Props): ReactElement {
    return (
        <Inset role="list">
            {points.map(([icon, text]) => (
                <View key={text} role="listitem" style={styles.point}>
                    <View style={styles.icon}>
                        <Icon name={icon} size={16} />
                    </View>
                    <Text style={styles.text}>{text}</Text>
                </View>
            ))}
        </Inset>
    );
}

const styles = StyleSheet.create({
    point: {flexDirection: 'row', gap: spacing.md},
    icon: {width: spacing.xl, alignItems: 'center', paddingTop: spacing.xs},
    text: {flex: 1},
});
