import type {SessionSummary} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import {useMe} from '../../../hooks/account/useMe';
import {useApiAction} from '../../../hooks/useApi';
import {useNavigation} from '../../../hooks/useNavigation';
import {useTitle} from '../../../hooks/useTopBar';

interface Props {
    session: SessionSummary;
}

/** For a member of the group who is not in the session. */
export default function Outside({session}: Props): ReactElement {
    const navigation = useNavigation();
    const ask = useApiAction('askToJoin', "Couldn't ask to join");
    const hasAsked = session.joinRequestIds.includes(useMe().id);
    useTitle(session.groupName);

    if (session.status === 'ended') {
        return (
            <EmptyState icon="history" title="This session has ended" message="You can still see how it turned out.">
                <Button title="See matches" onPress={() => navigation.push('History/Show', {sessionId: session.id})} />
            </EmptyState>
        );
    }
    if (hasAsked) {
        return (
            <EmptyState
                icon="hourglass-half"
                title="You asked to join"
                message="Your cards will appear here as soon as the host adds you."
            />
        );
    }
    return (
        <EmptyState
            icon="user-plus"
            title="This session started without you"
            message={`The group is picking a place around ${session.areaLabel}. The host can add you.`}>
            <Button title="Ask to join" loading={ask.isPending} onPress={() => ask.mutate({sessionId: session.id})} />
        </EmptyState>
    );
}
