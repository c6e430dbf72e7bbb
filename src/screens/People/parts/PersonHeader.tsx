import type {Person} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../styles/theme';
import Avatar from '../../../components/Avatar';
import Inset from '../../../components/Inset';
import Text from '../../../components/Text';

interface Props {
    person: Person;
    title: string;
    subtitle: string;
}

export default function PersonHeader({person, title, subtitle}: Props): ReactElement {
    return (
        <Inset style={styles.header}>
            <Avatar person={person} size={80} />
            <Text role="heading" variant="title" centered style={[styles.line, styles.title]}>
                {title}
            </Text>
            <Text variant="caption" color="muted" centered style={styles.line}>
                {subtitle}
            </Text>
        </Inset>
    );
}

const styles = StyleSheet.create({
    header: {alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg},
    line: {alignSelf: 'stretch'},
    title: {marginTop: spacing.sm},
});
