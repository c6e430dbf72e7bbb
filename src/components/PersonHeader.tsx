import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../styles/theme';
import Avatar from './Avatar';
import Inset from './Inset';
import Text from './Text';

interface Props extends Pick<ComponentProps<typeof Avatar>, 'person'> {
    title: string | null;
    subtitle: string | null;
}

/** The top of a screen that is about one person. */
export default function PersonHeader({person, title, subtitle}: Props): ReactElement {
    return (
        <Inset style={styles.header}>
            <Avatar person={person} size={80} />
            <Text role="heading" variant="title" centered style={[styles.line, styles.title]}>
                {title}
            </Text>
            {!!subtitle && (
                <Text variant="caption" color="muted" centered style={styles.line}>
                    {subtitle}
                </Text>
            )}
        </Inset>
    );
}

const styles = StyleSheet.create({
    header: {alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg},
    line: {alignSelf: 'stretch'},
    title: {marginTop: spacing.sm},
});
