import {Dialog, makeStyles} from '@rneui/themed';
import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {Platform, ScrollView} from 'react-native';
import {ConfirmContext, type Confirm, type Question} from '../../hooks/useConfirm';
import {radii, spacing} from '../../styles/theme';
import Button from '../Button';
import Text from '../Text';

interface Props {
    children: ReactNode;
}

export default function ConfirmProvider({children}: Props): ReactElement {
    const styles = useStyles();
    const [asked, setAsked] = useState<(Question & {resolve(isConfirmed: boolean): void}) | null>(null);
    const [answered, setAnswered] = useState<boolean | null>(null);
    const confirm = useCallback<Confirm>(question => {
        setAnswered(null);
        return new Promise(resolve => setAsked({...question, resolve}));
    }, []);
    const answer = (isConfirmed: boolean): void => {
        setAnswered(isConfirmed);
        // iOS cannot navigate until the dialog is gone, so there the answer waits for onDismiss.
        if (Platform.OS !== 'ios') {
            asked?.resolve(isConfirmed);
        }
    };
    return (
        <ConfirmContext value={confirm}>
            {children}
            {asked && (
                <Dialog
                    isVisible={answered === null}
                    onDismiss={() => answered !== null && asked.resolve(answered)}
                    statusBarTranslucent
                    aria-label={asked.title}
                    onBackdropPress={() => answer(false)}
                    pressableProps={{accessible: false, focusable: false}}
                    overlayStyle={styles.dialog}>
                    <ScrollView
                        alwaysBounceVertical={false}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}>
                        <Text role="heading" variant="title">
                            {asked.title}
                        </Text>
                        <Text color="muted" style={styles.message}>
                            {asked.message}
                        </Text>
                        <Button
                            title={asked.confirmLabel}
                            tone={asked.isDestructive ? 'error' : 'primary'}
                            onPress={() => answer(true)}
                        />
                        <Button title={asked.cancelLabel ?? 'Cancel'} variant="plain" onPress={() => answer(false)} />
                    </ScrollView>
                </Dialog>
            )}
        </ConfirmContext>
    );
}

const useStyles = makeStyles(({colors}) => ({
    dialog: {
        width: '88%',
        maxWidth: 380,
        maxHeight: '85%',
        padding: 0,
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
    content: {padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.sm},
    message: {marginBottom: spacing.md},
}));
