import {zodResolver} from '@hookform/resolvers/zod';
import {routes} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import PasswordField from '../../components/forms/PasswordField';
import HintBox from '../../components/HintBox';
import Inset from '../../components/Inset';
import FormScreen from '../../components/shell/FormScreen';
import {useApiMutation} from '../../hooks/useApi';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useNavigation} from '../../hooks/useNavigation';
import {useApp} from '../../hooks/useScreenContext';

export default function SettingsPassword(): ReactElement {
    const {toasts} = useApp();
    const navigation = useNavigation();
    const {control, formState, handleSubmit, setError, setFocus} = useForm({
        resolver: zodResolver(routes.changePassword.input),
        defaultValues: {currentPassword: '', newPassword: ''},
    });
    const {mutate, isPending, error} = useApiMutation('changePassword', {
        onSuccess: () => {
            toasts.show({tone: 'info', title: 'Password changed'});
            navigation.close();
        },
        onError: ({code, message}) =>
            code === 'wrong_password' && setError('currentPassword', {message}, {shouldFocus: true}),
    });
    useDiscardGuard(formState.isDirty);
    const submit = handleSubmit(passwords => isPending || mutate(passwords));
    return (
        <FormScreen>
            <Inset>
                <HintBox icon="mobile-alt" message="A new password signs you out on your other phones." />
                <PasswordField
                    control={control}
                    name="currentPassword"
                    label="Current password"
                    autoFocus
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => setFocus('newPassword')}
                />
                <PasswordField
                    control={control}
                    name="newPassword"
                    label="New password"
                    isNew
                    enterKeyHint="done"
                    onSubmitEditing={submit}
                />
                {error?.code !== 'wrong_password' && <ErrorNotice error={error} onRetry={submit} />}
                <Button title="Change password" loading={isPending} onPress={submit} />
            </Inset>
        </FormScreen>
    );
}
