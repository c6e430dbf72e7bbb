import type {Participant, Person} from '@noshnod/contract';
import sortBy from 'lodash/sortBy';
import {memo, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Touchable from '../../../components/Touchable';
import {slowestFirst, standingOf} from '../../../entities/session/absences';
import {findPerson} from '../../../entities/session/roster';
import {useMe} from '../../../hooks/account/useMe';
import {useNavigation} from '../../../hooks/useNavigation';
import {spacing} from '../../../styles/theme';
import RosterChip from './RosterChip';

interface Props {
    sessionId: string;
    participants: Participant[];
    people: Person[];
}

/** Who the group is waiting for, at a glance. It never tells what anyone chose. */
export default memo(function RosterStrip({sessionId, participants, people}: Props): ReactElement {
    const navigation = useNavigation();
    const me = useMe();
    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
            <Touchable
                accessibilityHint="Shows the people in this session"
                onPress={() => navigation.push('Sessions/People', {sessionId})}
                style={styles.chips}>
                {sortBy(slowestFirst(participants), ({userId}) => userId === me.id).map(participant => (
                    <RosterChip
                        key={participant.userId}
                        person={findPerson({people}, participant.userId)}
                        isMe={participant.userId === me.id}
                        standing={standingOf(participant)}
                    />
                ))}
            </Touchable>
        </ScrollView>
    );
});

const styles = StyleSheet.create({
    strip: {flexGrow: 0, flexShrink: 0},
    chips: {flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
