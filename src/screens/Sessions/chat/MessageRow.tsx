import type {Person} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../../components/Avatar';
import Text from '../../../components/Text';
import {startsDay, startsRun, type ChatLine} from '../../../entities/chat/chatLines';
import {formatDay, formatTime} from '../../../entities/dates';
import {useMe} from '../../../hooks/account/useMe';
import {useMessageMenu} from '../../../hooks/chat/useMessageMenu';
import {spacing} from '../../../styles/theme';
import Bubble from './Bubble';
import Delivery from './Delivery';

interface Props {
    sessionId: string;
    line: ChatLine;
    previous: ChatLine | undefined;
    sender: Person;
    now: number;
}

const AVATAR_SIZE = 32;

export default function MessageRow({sessionId, line, previous, sender, now}: Props): ReactElement {
    const showMenu = useMessageMenu(sessionId);
    const isMine = sender.id === useMe().id;
    const isFirst = startsRun(line, previous);
    const ownLook = line.state === 'sent' ? 'mine' : 'unsent';
    return (
        <View>
            {startsDay(line, previous) && (
                <Text role="heading" variant="tiny" color="muted" centered style={styles.day}>
                    {formatDay(line.sentAt, now)}
                </Text>
            )}
            <View style={[styles.row, isFirst && styles.first]}>
                <View style={styles.avatar}>{isFirst && !isMine && <Avatar person={sender} size={AVATAR_SIZE} />}</View>
                <View style={[styles.column, isMine ? styles.mine : styles.theirs]}>
                    {isFirst && (
                        <View style={styles.byline}>
                            {!isMine && (
                                <Text variant="tiny" numberOfLines={1} style={styles.name}>
                                    {sender.displayName}
                                </Text>
                            )}
                            <Text variant="tiny" color="muted" style={styles.time}>
                                {formatTime(line.sentAt)}
                            </Text>
                        </View>
                    )}
                    <Bubble
                        text={line.text}
                        senderName={isMine ? 'You' : sender.displayName}
                        look={isMine ? ownLook : 'theirs'}
                        onPress={() => showMenu(line, sender)}
                    />
                    {line.state !== 'sent' && <Delivery sessionId={sessionId} line={line} />}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    day: {paddingTop: spacing.lg},
    row: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
    first: {paddingTop: spacing.lg},
    avatar: {width: AVATAR_SIZE},
    column: {flex: 1, gap: spacing.xs},
    mine: {alignItems: 'flex-end', paddingLeft: spacing.lg},
    theirs: {alignItems: 'flex-start', paddingRight: spacing.xl},
    byline: {flexDirection: 'row', gap: spacing.sm, maxWidth: '100%'},
    name: {flexShrink: 1},
    time: {flexShrink: 0, fontWeight: '400'},
});
