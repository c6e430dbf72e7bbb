import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import type {ScreenParams} from '../../definitions/Screens';
import {searchOf, setupDraftSchema, setupOf, type SetupDraft} from '../../entities/setup/SetupDraft';
import {useDiscardGuard} from '../useDiscardGuard';
import {useDeckPreview, type LivePreview} from './useDeckPreview';
import {useStartSession} from './useStartSession';

interface SetupForm {
    form: UseFormReturn<z.input<typeof setupDraftSchema>, unknown, SetupDraft>;
    draft: SetupDraft;
    preview: LivePreview;
    attempt: {isPending: boolean; error: unknown};
    start(): void;
}

export function useSetupForm(target: ScreenParams['Sessions/Setup'], firstDraft: SetupDraft): SetupForm {
    const form = useForm({resolver: zodResolver(setupDraftSchema), defaultValues: firstDraft, mode: 'onChange'});
    // The schema lets values be left out, but the first draft has them all.
    const draft = form.watch() as SetupDraft;
    const preview = useDeckPreview(target.groupId, draft.area && searchOf(draft, draft.area));
    const {mutate, reset, isPending, error} = useStartSession(target);
    useDiscardGuard(!!form.formState.dirtyFields.note);
    // A failed Start is shown until the host changes something.
    useEffect(
        () => (error ? form.subscribe({formState: {values: true}, callback: reset}) : undefined),
        [form, error, reset],
    );
    const start = form.handleSubmit(valid => valid.area && mutate(setupOf(valid, valid.area)));
    return {form, draft, preview, attempt: {isPending, error}, start};
}
