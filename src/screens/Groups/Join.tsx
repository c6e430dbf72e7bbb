import {zodResolver} from '@hookform/resolvers/zod';
import {INVITE_CODE_LENGTH, readInviteCode, routes} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormField from '../../components/forms/FormField';
import Inset from '../../components/Inset';
import FormScreen from '../../components/shell/FormScreen';
import type {ScreenParams} from '../../definitions/Screens';
import {useEnterGroup} from '../../hooks/groups/useEnterGroup';
import {useApiMutation} from '../../hooks/useApi';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {typography} from '../../styles/theme';

type Props = ScreenParams['Groups/Join'];

// Text of a code's own length is left alone, because rewriting it under the user's fingers confuses keyboards.
const shortenPaste = (text: string): string => (text.length > INVITE_CODE_LENGTH && readInviteCode(text)) || text;

export default function GroupsJoin({code = ''}: Props): ReactElement {
    const joining = useApiMutation('joinGroup', {onSuccess: useEnterGroup()});
    const {control, formState, handleSubmit} = useForm({
        resolver: zodResolver(routes.joinGroup.input),
        defaultValues: {code},
    });
    useDiscardGuard(formState.isDirty);
    const submit = handleSubmit(values => joining.isPending || joining.mutate(values));
    return (
        <FormScreen>
            <Inset>
                <FormField
                    control={control}
                    name="code"
                    tidy={shortenPaste}
                    label="Invite code"
                    hint={
                        code && !formState.isDirty
                            ? 'This is the code from your invitation. The group will see your name and photo.'
                            : 'Type the 6 characters, or paste the whole invitation.'
                    }
                    autoFocus={!code}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    autoComplete="off"
                    enterKeyHint="go"
                    onSubmitEditing={submit}
                    style={styles.code}
                />
                <ErrorNotice error={joining.error} onRetry={submit} />
                <Button title="Join" loading={joining.isPending} onPress={submit} />
            </Inset>
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    code: {...typography.code, textAlign: 'center'},
});
