import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {countOf} from '../../entities/wording';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsOffline, useWaitingCount} from '../../hooks/useConnection';
import {useIsInFront} from '../../hooks/useInFront';
import {spacing} from '../../styles/theme';
import Icon from '../Icon';
import Text from '../Text';

export default function OfflineBanner(): ReactElement | null {
    const styles = useStyles();
    const isOffline = useIsOffline();
    const waiting = useWaitingCount();
    // On a phone, the status role announces nothing.
    useAnnouncement(useIsInFront() && isOffline ? 'Offline' : undefined);
    if (!isOffline) {
        return null;
    }
    return (
        <View role="status" style={styles.banner}>
            <Icon name="plane" size={11} />
            <Text variant="tiny" color="muted" style={styles.text}>
                {waiting > 0 ? `Offline · ${countOf(waiting, 'item')} waiting` : 'Offline'}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        backgroundColor: colors.sunken,
    },
    text: {flexShrink: 1},
}));
