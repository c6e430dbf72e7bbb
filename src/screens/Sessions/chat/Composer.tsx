import {countCodePoints, limits, messageTextSchema} from '@noshnod/contract';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import Text, {LARGEST_TEXT_SCALE} from '../../../components/Text';
import {useMessageDraft} from '../../../hooks/chat/useMessageDraft';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useColors} from '../../../hooks/useColors';
import {radii, spacing, TOUCH_TARGET, typography} from '../../../styles/theme';

interface Props {
    sessionId: string;
    storedDraft: string;
    onSent(): void;
}

const COUNTED_FROM = limits.messageLength * 0.9;

export default function Composer({sessionId, storedDraft, onSent}: Props): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const draft = useMessageDraft(sessionId, storedDraft);
    const length = countCodePoints(draft.text.trim());
    const problem = length > 0 ? messageTextSchema.safeParse(draft.text).error?.issues[0]?.message : undefined;
    useAnnouncement(problem);
    const send = (): void => {
        draft.send();
        onSent();
    };
    return (
        <>
            {(length >= COUNTED_FROM || !!problem) && (
                <View style={styles.row}>
                    <Text variant="tiny" color="error" style={styles.problem}>
                        {problem}
                    </Text>
                    <Text variant="tiny" color={problem ? 'error' : 'muted'}>
                        {`${length}/${limits.messageLength}`}
                    </Text>
                </View>
            )}
            <View style={styles.row}>
                <TextInput
                    multiline
                    aria-label="Message"
                    placeholder="Message"
                    value={draft.text}
                    onChangeText={draft.change}
                    placeholderTextColor={colors.muted}
                    cursorColor={colors.primary}
                    maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
                    style={styles.input}
                />
                <IconButton
                    icon="arrow-up"
                    label="Send"
                    color="onFill"
                    disabled={length === 0 || !!problem}
                    onPress={send}
                    style={styles.send}
                />
            </View>
        </>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
    problem: {flex: 1},
    input: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        maxHeight: TOUCH_TARGET * 3,
        paddingHorizontal: spacing.lg,
        // A multiline field on iOS ignores paddingVertical.
        paddingTop: spacing.md,
        paddingBottom: spacing.md,
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
        fontSize: typography.body.fontSize,
        color: colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    send: {backgroundColor: colors.primary},
}));
