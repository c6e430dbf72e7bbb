import type {Restaurant} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import StarRating from '../../../components/places/StarRating';
import Text from '../../../components/Text';
import {useOwnRating} from '../../../hooks/places/useOwnRating';

interface Props {
    place: Restaurant;
}

export default function OwnStars({place}: Props): ReactElement {
    const {stars, rate} = useOwnRating(place.id);
    return (
        <View style={styles.line}>
            <Text variant="caption" color="muted">
                {stars ? 'Your rating' : 'Been there?'}
            </Text>
            <StarRating label={`Your rating of ${place.name}`} stars={stars} onChange={rate} />
        </View>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between'},
});
