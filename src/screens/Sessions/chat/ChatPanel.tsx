import type {LegendListRef} from '@legendapp/list/react-native';
import {useMemo, useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import EmptyState from '../../../components/EmptyState';
import Footer from '../../../components/shell/Footer';
import Text from '../../../components/Text';
import {chatLines} from '../../../entities/chat/chatLines';
import type {SessionView} from '../../../entities/session/SessionView';
import {useReadChat} from '../../../hooks/chat/useReadChat';
import Composer from './Composer';
import MessageList from './MessageList';

interface Props {
    view: SessionView;
}

export default function ChatPanel({view}: Props): ReactElement {
    const {session, messages, unsentMessages, userId} = view;
    const list = useRef<LegendListRef>(null);
    const lines = useMemo(() => chatLines({messages, unsentMessages, userId}), [messages, unsentMessages, userId]);
    const isOpen = session.status === 'active';
    useReadChat(view);

    return (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.panel}>
            {lines.length > 0 ? (
                <MessageList
                    ref={list}
                    sessionId={session.id}
                    lines={lines}
                    people={view.people}
                    hasOlderMessages={view.hasOlderMessages}
                />
            ) : (
                <ScrollView contentContainerStyle={styles.empty}>
                    <EmptyState
                        icon="comments"
                        title={isOpen ? 'No messages yet' : 'No messages'}
                        message={isOpen ? "Tell the others what you're hungry for." : undefined}
                    />
                </ScrollView>
            )}
            <Footer>
                {isOpen ? (
                    <Composer
                        sessionId={session.id}
                        storedDraft={view.messageDraft}
                        onSent={() => list.current?.scrollToEnd()}
                    />
                ) : (
                    <Text variant="caption" color="muted" centered>
                        The chat is read-only now.
                    </Text>
                )}
            </Footer>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    panel: {flex: 1},
    empty: {flexGrow: 1, justifyContent: 'center'},
});
