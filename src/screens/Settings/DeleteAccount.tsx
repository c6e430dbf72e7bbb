import type {ReactElement} from 'react';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Points, {type Point} from '../../components/Points';
import SectionTitle from '../../components/SectionTitle';
import ScrollScreen from '../../components/shell/ScrollScreen';
import {useApiMutation} from '../../hooks/useApi';
import {useConfirm, type Question} from '../../hooks/useConfirm';
import {useApp} from '../../hooks/useScreenContext';

const WHAT_GOES: Point[] = [
    ['user', 'Your name, photo and email, and your sign-in on every phone'],
    ['users', 'Your place in every group, and your friends'],
    ['comment', 'Your messages, ratings and hidden restaurants'],
    ['map-marker-alt', 'Your notes and locations in sessions that you started, once those end'],
];

const WHAT_STAYS: Point[] = [
    ['history', "Past sessions' totals, matches and decisions, without your name"],
    ['crown', 'Groups that you own, if they have other members. The longest-standing one takes over'],
    ['flag', 'Reports by or about you, until they are closed'],
];

const LAST_CHANCE: Question = {
    title: 'Delete your account?',
    message: "This can't be undone.",
    confirmLabel: 'Delete forever',
    cancelLabel: 'Keep my account',
    isDestructive: true,
};

export default function SettingsDeleteAccount(): ReactElement {
    const {account, toasts} = useApp();
    const confirm = useConfirm();
    const deletion = useApiMutation('deleteMe', {
        onSuccess: async () => {
            await account.signOut();
            toasts.show({tone: 'info', title: 'Your account is deleted'});
        },
    });
    const askAndDelete = async (): Promise<void> => {
        if (await confirm(LAST_CHANCE)) {
            deletion.mutate({});
        }
    };
    return (
        <ScrollScreen
            footer={
                <>
                    <ErrorNotice error={deletion.error} />
                    <Button
                        title="Delete my account"
                        tone="error"
                        loading={deletion.isPending}
                        onPress={askAndDelete}
                    />
                </>
            }>
            <SectionTitle>What goes for good</SectionTitle>
            <Points points={WHAT_GOES} />
            <SectionTitle>What stays</SectionTitle>
            <Points points={WHAT_STAYS} />
        </ScrollScreen>
    );
}
