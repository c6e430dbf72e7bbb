import {zodResolver} from '@hookform/resolvers/zod';
import {routes} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormField from '../../components/forms/FormField';
import Inset from '../../components/Inset';
import Panel from '../../components/Panel';
import PanelHeader from '../../components/PanelHeader';
import FormScreen from '../../components/shell/FormScreen';
import Text from '../../components/Text';
import type {ScreenParams} from '../../definitions/Screens';
import {useApiMutation} from '../../hooks/useApi';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useNavigation} from '../../hooks/useNavigation';
import {useApp} from '../../hooks/useScreenContext';

type Props = ScreenParams['People/Report'];

export default function PeopleReport({person, message}: Props): ReactElement {
    const {toasts} = useApp();
    const navigation = useNavigation();
    const {control, formState, handleSubmit} = useForm({
        resolver: zodResolver(routes.report.input),
        defaultValues: {userId: person.id, message, reason: ''},
    });
    const report = useApiMutation('report', {
        onSuccess: () => {
            toasts.show({tone: 'info', title: 'Report sent', body: "Thank you. We'll look into it."});
            navigation.close();
        },
    });
    useDiscardGuard(formState.isDirty);
    const submit = handleSubmit(input => report.mutate(input));
    return (
        <FormScreen>
            <Panel>
                <PanelHeader
                    leading={<Avatar person={person} />}
                    title={person.displayName}
                    subtitle="Won't be told that you reported them"
                />
                {message && (
                    <Text asTyped numberOfLines={6}>
                        {message.text}
                    </Text>
                )}
            </Panel>
            <Inset>
                <FormField
                    control={control}
                    name="reason"
                    label="What's wrong?"
                    placeholder="Spam, harassment, an offensive name or photo…"
                    hint={`We keep a copy of ${message ? 'this message, and of ' : ''}their name and photo.`}
                    multiline
                    autoFocus
                />
                <ErrorNotice error={report.error} onRetry={submit} />
                <Button title="Send report" loading={report.isPending} onPress={submit} />
            </Inset>
        </FormScreen>
    );
}
