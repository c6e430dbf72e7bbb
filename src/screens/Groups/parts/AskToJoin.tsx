import type {SessionSummary} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import HintBox from '../../../components/HintBox';
import {useMe} from '../../../hooks/account/useMe';
import {useApiAction} from '../../../hooks/useApi';

interface Props {
    session: SessionSummary;
}

/** For a member who came after the session began. */
export default function AskToJoin({session}: Props): ReactElement {
    const me = useMe();
    const asking = useApiAction('askToJoin', "Couldn't ask the host");
    if (session.joinRequestIds.includes(me.id)) {
        return (
            <HintBox icon="hourglass-half" message="You asked to join. You can swipe as soon as the host adds you." />
        );
    }
    return (
        <>
            <HintBox message="This session began without you. The host can add you." />
            <Button
                title="Ask to join"
                loading={asking.isPending}
                onPress={() => asking.mutate({sessionId: session.id})}
            />
        </>
    );
}
