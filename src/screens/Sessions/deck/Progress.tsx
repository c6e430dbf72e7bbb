import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import {MEAL_NAMES} from '../../../entities/places/placeWords';
import {deckSize} from '../../../entities/session/deck';
import type {SessionView} from '../../../entities/session/SessionView';
import {describeEnd} from '../../../entities/session/sessionWords';
import {useNow} from '../../../hooks/useNow';
import {spacing} from '../../../styles/theme';

interface Props {
    view: SessionView;
}

/** The meal, how long the session has left, and the number of the card on top. */
export default function Progress({view}: Props): ReactElement {
    const {mealType, endsAt} = view.session;
    const now = useNow();
    const end = useMemo(() => describeEnd(endsAt, now), [endsAt, now]);
    const size = deckSize(view);
    const number = Math.min(size, size - view.cards.length + 1);
    return (
        <View style={styles.line}>
            <Text variant="tiny" color="muted" style={styles.meal}>
                {MEAL_NAMES[mealType]} · {end}
            </Text>
            <Text variant="label" style={styles.counter}>
                {`${number} / ${size}`}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.lg,
    },
    meal: {flex: 1, fontWeight: '400'},
    counter: {fontVariant: ['tabular-nums']},
});
