import {LegendList, type LegendListRef} from '@legendapp/list/react-native';
import type {Person} from '@noshnod/contract';
import {memo, useMemo, type ReactElement, type Ref} from 'react';
import {StyleSheet} from 'react-native';
import NextPage from '../../../components/NextPage';
import type {ChatLine} from '../../../entities/chat/chatLines';
import {findPerson} from '../../../entities/session/roster';
import {useOlderMessages} from '../../../hooks/chat/useOlderMessages';
import {useNow} from '../../../hooks/useNow';
import {spacing} from '../../../styles/theme';
import MessageRow from './MessageRow';

interface Props {
    sessionId: string;
    lines: ChatLine[];
    people: Person[];
    hasOlderMessages: boolean;
    ref: Ref<LegendListRef>;
}

const USUAL_ROW_HEIGHT = 64;

// FlatList can start at its end only when inverted, and a screen reader then reads it backward.
function MessageList({sessionId, lines, people, hasOlderMessages, ref}: Props): ReactElement {
    const older = useOlderMessages(sessionId);
    const now = useNow();
    const extraData = useMemo(() => ({people, now}), [people, now]);
    return (
        <LegendList
            ref={ref}
            data={lines}
            extraData={extraData}
            keyExtractor={line => line.key}
            renderItem={({item, index, data}) => (
                <MessageRow
                    sessionId={sessionId}
                    line={item}
                    previous={data[index - 1]}
                    sender={findPerson({people}, item.senderId)}
                    now={now}
                />
            )}
            ListHeaderComponent={hasOlderMessages ? <NextPage title="Earlier messages" {...older} /> : null}
            onStartReached={hasOlderMessages && !older.error ? older.load : null}
            estimatedItemSize={USUAL_ROW_HEIGHT}
            recycleItems={false}
            alignItemsAtEnd
            initialScrollAtEnd
            maintainScrollAtEnd
            maintainVisibleContentPosition
            style={styles.list}
            contentContainerStyle={styles.content}
        />
    );
}

// Others' swipes change the view many times a second, and the chat with none of them.
export default memo(MessageList);

const styles = StyleSheet.create({
    list: {flex: 1},
    content: {paddingBottom: spacing.md},
});
