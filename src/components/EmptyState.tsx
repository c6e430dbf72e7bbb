import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {radii, spacing} from '../styles/theme';
import Icon, {type IconName} from './Icon';
import Text from './Text';

interface Props {
    icon: IconName;
    title: string;
    message?: string;
    /** Buttons for what to do next. */
    children?: ReactNode;
}

/** A rounded box that brings its own margins. */
export default function EmptyState({icon, title, message, children}: Props): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.box}>
            <View style={styles.emblem}>
                <Icon name={icon} size={24} color="primary" />
            </View>
            <Text variant="heading" centered>
                {title}
            </Text>
            {!!message && (
                <Text variant="caption" color="muted" centered>
                    {message}
                </Text>
            )}
            {children ? <View style={styles.actions}>{children}</View> : null}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    box: {
        marginHorizontal: spacing.lg,
        marginVertical: spacing.sm,
        padding: spacing.xl,
        gap: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.sunken,
    },
    emblem: {
        alignSelf: 'center',
        width: 60,
        height: 60,
        marginBottom: spacing.xs,
        borderRadius: radii.round,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.background,
    },
    actions: {marginTop: spacing.sm, gap: spacing.sm},
}));
