import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import FormScreen from '../../../components/FormScreen';
import HintBox from '../../../components/HintBox';
import Inset from '../../../components/Inset';
import type {ScreenParams} from '../../../definitions/Screens';
import {searchOf, setupDraftSchema, setupOf, type SetupDraft} from '../../../entities/setup/SetupDraft';
import {useDeckPreview} from '../../../hooks/useDeckPreview';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useStartSession} from '../../../hooks/useStartSession';
import AreaFields from './AreaFields';
import Filters from './Filters';
import Preferences from './Preferences';
import RadiusField from './RadiusField';
import StartBar from './StartBar';

interface Props {
    target: ScreenParams['Sessions/Setup'];
    memberCount: number;
    firstDraft: SetupDraft;
}

export default function SetupForm({target, memberCount, firstDraft}: Props): ReactElement {
    const form = useForm({resolver: zodResolver(setupDraftSchema), defaultValues: firstDraft, mode: 'onChange'});
    // The schema lets values be left out, but the first draft has them all.
    const draft = form.watch() as SetupDraft;
    const preview = useDeckPreview(target.groupId, draft.area && searchOf(draft, draft.area));
    const attempt = useStartSession(target);
    const start = form.handleSubmit(valid => valid.area && attempt.mutate(setupOf(valid, valid.area)));
    useDiscardGuard(!!form.formState.dirtyFields.note);
    return (
        <FormProvider {...form}>
            <FormScreen
                footer={
                    <StartBar
                        title={target.editSessionId ? 'Save' : 'Start'}
                        hasArea={!!draft.area}
                        preview={preview}
                        attempt={attempt}
                        onStart={start}
                    />
                }>
                {!!target.replacesSessionId && (
                    <Inset>
                        <HintBox message="Starting ends the group's current session." />
                    </Inset>
                )}
                <AreaFields />
                <RadiusField />
                <Filters draft={draft} preview={preview.data} />
                <Preferences memberCount={memberCount} />
            </FormScreen>
        </FormProvider>
    );
}
