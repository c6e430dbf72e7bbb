import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import type {ChatLine} from '../../../entities/chat/chatLines';
import {useSessionActions} from '../../../hooks/session/useSession';
import {useConfirm, type Question} from '../../../hooks/useConfirm';
import {spacing} from '../../../styles/theme';

interface Props {
    sessionId: string;
    line: ChatLine;
}

const DELETE: Question = {
    title: 'Delete this message?',
    message: 'It was never sent, so nobody has seen it.',
    confirmLabel: 'Delete message',
    isDestructive: true,
};

/** What became of a message that the server does not have. */
export default function Delivery({sessionId, line: {clientId, state}}: Props): ReactElement {
    const actions = useSessionActions(sessionId);
    const confirm = useConfirm();
    const discard = async (): Promise<void> => {
        if (await confirm(DELETE)) {
            actions.discardMessage(clientId);
        }
    };
    if (state === 'sending') {
        return (
            <View style={styles.row}>
                <Icon name="clock" size={10} />
                <Text variant="tiny" color="muted">
                    sending
                </Text>
            </View>
        );
    }
    return (
        <View style={styles.row}>
            <Icon name="exclamation-circle" size={12} color="error" />
            <Text variant="tiny" color="error">
                Not sent
            </Text>
            <Button compact variant="plain" tone="error" title="Delete" onPress={discard} />
            <Button compact variant="soft" icon="redo" title="Retry" onPress={() => actions.retryMessage(clientId)} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs},
});
