import {zodResolver} from '@hookform/resolvers/zod';
import {routes} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormField from '../../components/forms/FormField';
import PasswordField from '../../components/forms/PasswordField';
import Inset from '../../components/Inset';
import FormScreen from '../../components/shell/FormScreen';
import type {ScreenParams} from '../../definitions/Screens';
import {usePasswordSignIn} from '../../hooks/account/useSignIn';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import EmailField from './parts/EmailField';
import SupportHint from './parts/SupportHint';

type Props = ScreenParams['Auth/ResetPassword'];

export default function AuthResetPassword({email = ''}: Props): ReactElement {
    const reset = usePasswordSignIn('resetPassword');
    const {control, formState, handleSubmit, setFocus} = useForm({
        resolver: zodResolver(routes.resetPassword.input),
        defaultValues: {email, code: '', password: ''},
    });
    useDiscardGuard(formState.isDirty);
    const submit = handleSubmit(input => reset.isPending || reset.mutate(input));
    return (
        <FormScreen>
            <Inset>
                <SupportHint />
                <EmailField control={control} name="email" onSubmitEditing={() => setFocus('code')} />
                <FormField
                    control={control}
                    name="code"
                    label="One-time code"
                    autoCapitalize="characters"
                    autoCorrect={false}
                    autoComplete="one-time-code"
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => setFocus('password')}
                />
                <PasswordField
                    control={control}
                    name="password"
                    label="New password"
                    isNew
                    enterKeyHint="go"
                    onSubmitEditing={submit}
                />
                <ErrorNotice error={reset.error} onRetry={submit} />
                <Button title="Save and sign in" loading={reset.isPending} onPress={submit} />
            </Inset>
        </FormScreen>
    );
}
