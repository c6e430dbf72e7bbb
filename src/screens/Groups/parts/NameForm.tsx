import {zodResolver} from '@hookform/resolvers/zod';
import {routes} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import FormField from '../../../components/forms/FormField';
import Inset from '../../../components/Inset';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';

interface Props {
    name?: string;
    hint: string;
    submitTitle: string;
    request: {isPending: boolean; error: unknown};
    onSubmit(name: string): void;
}

export default function NameForm({name = '', hint, submitTitle, request, onSubmit}: Props): ReactElement {
    const {control, formState, handleSubmit} = useForm({
        resolver: zodResolver(routes.createGroup.input),
        defaultValues: {name},
    });
    useDiscardGuard(formState.isDirty);
    const submit = handleSubmit(values => request.isPending || onSubmit(values.name));
    return (
        <Inset>
            <FormField
                control={control}
                name="name"
                label="Group name"
                hint={hint}
                autoFocus
                autoCapitalize="words"
                autoComplete="off"
                enterKeyHint="done"
                onSubmitEditing={submit}
            />
            <ErrorNotice error={request.error} onRetry={submit} />
            <Button title={submitTitle} loading={request.isPending} onPress={submit} />
        </Inset>
    );
}
