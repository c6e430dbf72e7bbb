import {zodResolver} from '@hookform/resolvers/zod';
import {credentialsSchema} from '@noshnod/contract';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ErrorNotice from '../../../components/ErrorNotice';
import PasswordField from '../../../components/forms/PasswordField';
import Inset from '../../../components/Inset';
import {usePasswordSignIn} from '../../../hooks/account/useSignIn';
import {useNavigation} from '../../../hooks/useNavigation';
import EmailField from './EmailField';

interface Props {
    offersReset: boolean;
}

/** Signs in or creates an account. What was typed stays when the user switches between the two. */
export default function CredentialsForm({offersReset}: Props): ReactElement {
    const navigation = useNavigation();
    const [isNew, setIsNew] = useState(false);
    const signIn = usePasswordSignIn(isNew ? 'register' : 'login');
    const {control, clearErrors, getValues, handleSubmit, setFocus} = useForm({
        resolver: zodResolver(credentialsSchema),
        defaultValues: {email: '', password: ''},
    });
    const submit = handleSubmit(credentials => signIn.isPending || signIn.mutate(credentials));
    const switchPurpose = (): void => {
        setIsNew(!isNew);
        clearErrors();
        signIn.reset();
    };
    return (
        <Inset>
            <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
            <PasswordField
                control={control}
                name="password"
                label={isNew ? 'Choose a password' : 'Password'}
                isNew={isNew}
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <ErrorNotice error={signIn.error} onRetry={submit} />
            <Button title={isNew ? 'Create account' : 'Sign in'} loading={signIn.isPending} onPress={submit} />
            <ButtonRow>
                <Button
                    compact
                    variant="plain"
                    title={isNew ? 'I already have an account' : 'Create an account'}
                    disabled={signIn.isPending}
                    onPress={switchPurpose}
                />
                {offersReset && !isNew && (
                    <Button
                        compact
                        variant="plain"
                        title="Forgot password"
                        onPress={() => navigation.showModal('Auth/ResetPassword', {email: getValues('email')})}
                    />
                )}
            </ButtonRow>
        </Inset>
    );
}
