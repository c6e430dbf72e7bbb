import type {Restaurant} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Inset from '../../../components/Inset';
import Text from '../../../components/Text';
import {weekHours} from '../../../entities/places/weekHours';
import {useNow} from '../../../hooks/useNow';
import {spacing} from '../../../styles/theme';

interface Props {
    place: Restaurant;
}

export default function Hours({place}: Props): ReactElement {
    const days = weekHours(place.schedule, useNow());
    return (
        <Inset style={styles.week}>
            {days.length === 0 && <Text>{place.openingHours ? `Listed as “${place.openingHours}”` : '—'}</Text>}
            {days.map(({day, spans}) => (
                <View key={day} accessible style={styles.day}>
                    <Text style={day === 'Today' && styles.today}>{day}</Text>
                    <Text style={[styles.spans, day === 'Today' && styles.today]}>{spans.join('\n')}</Text>
                </View>
            ))}
        </Inset>
    );
}

const styles = StyleSheet.create({
    week: {gap: spacing.sm},
    day: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg},
    spans: {flexGrow: 1, textAlign: 'right'},
    today: {fontWeight: '700'},
});
