import type {Restaurant} from '@noshnod/contract';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {placeFacts} from '../../entities/places/placeWords';
import {countOf} from '../../entities/wording';
import {useUnits} from '../../hooks/account/useMe';
import {useOpenStatus} from '../../hooks/places/useOpenStatus';
import {spacing} from '../../styles/theme';
import Icon from '../Icon';
import Text from '../Text';

interface Props {
    place: Restaurant;
    plannedAt?: string | null;
    isCompact: boolean;
}

const UNKNOWN = '—';

export default function PlaceFacts({place, plannedAt, isCompact}: Props): ReactElement {
    const styles = useStyles();
    const {cuisine, price, distance, rating} = placeFacts(place, useUnits());
    const status = useOpenStatus(place.schedule, plannedAt);
    const statusColor = status && status.state !== 'open' ? 'primary' : 'muted';
    const figures = [
        {label: 'Price', value: price},
        {label: 'Distance', value: distance},
        {label: rating ? countOf(place.ratingCount, 'rating') : 'Rating', value: rating},
    ];
    return (
        <>
            <View style={styles.line}>
                <Icon name="concierge-bell" size={13} />
                <Text variant="caption" color="muted" style={styles.fact}>
                    {cuisine ?? `Cuisine: ${UNKNOWN}`}
                </Text>
            </View>
            <View style={styles.line}>
                <Icon name="clock" size={13} color={statusColor} />
                <Text variant="caption" color={statusColor} style={styles.fact}>
                    {status?.text ?? `Hours: ${UNKNOWN}`}
                </Text>
            </View>
            <View style={styles.figures}>
                {figures.map(({label, value}) => (
                    <View key={label} accessible style={isCompact ? styles.inline : styles.stacked}>
                        <Text variant={isCompact ? 'label' : 'heading'} color={value ? 'text' : 'muted'}>
                            {value ?? UNKNOWN}
                        </Text>
                        <Text variant="tiny" color="muted">
                            {label}
                        </Text>
                    </View>
                ))}
            </View>
        </>
    );
}

const useStyles = makeStyles(({colors}) => ({
    line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    fact: {flex: 1},
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
        marginTop: spacing.xs,
        paddingTop: spacing.sm,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.divider,
    },
    inline: {flexDirection: 'row-reverse', alignItems: 'baseline', gap: spacing.xs},
    stacked: {flexGrow: 1, minWidth: '28%', alignItems: 'center'},
}));
