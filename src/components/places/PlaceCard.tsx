import type {Restaurant} from '@noshnod/contract';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {DIET_NAMES, KIND_NAMES} from '../../entities/places/placeWords';
import {radii, RAISED_SHADOW, spacing} from '../../styles/theme';
import Pill from '../Pill';
import Text from '../Text';
import CuisineArt from './CuisineArt';
import PlaceFacts from './PlaceFacts';

interface Props {
    place: Restaurant;
    /** The time for which the meal is planned, if not now. */
    plannedAt?: string | null;
    /** The picture grows past this when the card has room to fill. */
    minPictureHeight: number;
    mostNameLines?: number;
}

// On a phone shorter than this, the words shrink to leave the picture some room.
const SHORT_PHONE = 640;

export default function PlaceCard({place, plannedAt, minPictureHeight, mostNameLines}: Props): ReactElement {
    const styles = useStyles();
    const isCompact = useWindowDimensions().height < SHORT_PHONE;
    return (
        <View style={styles.card}>
            <View style={[styles.picture, {minHeight: minPictureHeight}]}>
                <CuisineArt place={place} />
                <View style={styles.pills}>
                    {place.isSample && <Pill>Sample</Pill>}
                    {place.kind !== 'restaurant' && <Pill>{KIND_NAMES[place.kind]}</Pill>}
                </View>
                <View style={styles.pills}>
                    {place.diets.map(diet => (
                        <Pill key={diet} icon="check">
                            {DIET_NAMES[diet]}
                        </Pill>
                    ))}
                </View>
            </View>
            <View style={styles.words}>
                <Text role="heading" variant={isCompact ? 'heading' : 'title'} numberOfLines={mostNameLines}>
                    {place.name}
                </Text>
                <PlaceFacts place={place} plannedAt={plannedAt} isCompact={isCompact} />
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    card: {
        flexGrow: 1,
        borderRadius: radii.card,
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
        boxShadow: RAISED_SHADOW,
    },
    picture: {
        flexGrow: 1,
        justifyContent: 'space-between',
        margin: spacing.sm,
        marginBottom: 0,
        borderRadius: radii.box,
        overflow: 'hidden',
    },
    pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, padding: spacing.sm},
    words: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.xs},
}));
