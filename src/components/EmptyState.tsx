import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {radii, spacing} from '../styles/theme';
import Emblem from './Emblem';
import type {IconName} from './Icon';
import Text from './Text';

interface Props {
    /** Or a picture in its place. */
    icon: IconName | ReactElement;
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
            {typeof icon === 'string' ? <Emblem icon={icon} size={60} fill="background" /> : icon}
            <Text variant="heading" centered style={styles.title}>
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
    title: {alignSelf: 'center', width: '100%', maxWidth: 280},
    actions: {marginTop: spacing.sm, gap: spacing.sm},
}));
