import type {Person} from '@noshnod/contract';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../../components/Avatar';
import Text from '../../../components/Text';
import {STANDING_NAMES, type Standing} from '../../../entities/session/absences';
import {spacing} from '../../../styles/theme';

interface Props {
    person: Person;
    isMe: boolean;
    standing: Standing;
}

export default memo(function RosterChip({person, isMe, standing}: Props): ReactElement {
    return (
        <View style={styles.chip}>
            <Avatar person={person} size={30} />
            <View style={styles.words}>
                <Text variant="tiny" numberOfLines={1}>
                    {isMe ? 'You' : person.displayName}
                </Text>
                <Text variant="tiny" color={standing === 'swiping' ? 'primary' : 'muted'} style={styles.standing}>
                    {STANDING_NAMES[standing]}
                </Text>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    chip: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    words: {maxWidth: 140},
    standing: {fontWeight: '400'},
});
