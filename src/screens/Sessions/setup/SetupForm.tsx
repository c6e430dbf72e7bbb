import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import HintBox from '../../../components/HintBox';
import Inset from '../../../components/Inset';
import FormScreen from '../../../components/shell/FormScreen';
import type {ScreenParams} from '../../../definitions/Screens';
import type {SetupDraft} from '../../../entities/setup/SetupDraft';
import {useSetupForm} from '../../../hooks/setup/useSetupForm';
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
    const {form, draft, preview, attempt, start} = useSetupForm(target, firstDraft);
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
