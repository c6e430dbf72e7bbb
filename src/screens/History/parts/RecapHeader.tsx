import type {SessionSummary} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Inset from '../../../components/Inset';
import ListRow from '../../../components/ListRow';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import {formatDay, formatTime} from '../../../entities/dates';
import {MEAL_NAMES} from '../../../entities/places/placeWords';
import {countOf} from '../../../entities/wording';
import {useMe} from '../../../hooks/account/useMe';
import {useNavigation} from '../../../hooks/useNavigation';
import {useNow} from '../../../hooks/useNow';
import {spacing} from '../../../styles/theme';

interface Props {
    session: SessionSummary;
}

export default function RecapHeader({session}: Props): ReactElement {
    const {id: sessionId, startedAt, mealType, participantIds} = session;
    const navigation = useNavigation();
    const now = useNow();
    const tookPart = participantIds.includes(useMe().id);
    return (
        <>
            <Inset>
                <Text role="heading" variant="title">
                    {session.groupName}
                </Text>
                <View style={styles.facts}>
                    <Pill icon="calendar-day">{`${formatDay(startedAt, now)}, ${formatTime(startedAt)}`}</Pill>
                    <Pill icon="map-marker-alt">{session.areaLabel}</Pill>
                    {mealType !== 'any' && <Pill icon="utensils">{MEAL_NAMES[mealType]}</Pill>}
                    <Pill icon="user-friends">{countOf(participantIds.length, 'person', 'people')}</Pill>
                </View>
            </Inset>
            {tookPart && (
                <ListRow
                    icon="comments"
                    title="Read the chat"
                    onPress={() => navigation.push('Sessions/Show', {sessionId, panel: 'chat'})}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    facts: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
