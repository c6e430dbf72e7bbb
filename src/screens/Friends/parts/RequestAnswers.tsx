import type {Person} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import {useApiAction} from '../../../hooks/useApi';

interface Props {
    person: Person;
}

export default function RequestAnswers({person: {id: userId, displayName}}: Props): ReactElement {
    const answer = useApiAction('answerFriendRequest', "Couldn't answer the request");
    // An answer stays busy until the refreshed list takes these buttons away.
    const given = answer.isError ? undefined : answer.variables?.status;
    return (
        <ButtonRow>
            <Button
                compact
                variant="plain"
                title="Decline"
                label={`Decline ${displayName}`}
                loading={given === 'declined'}
                disabled={given === 'accepted'}
                onPress={() => answer.mutate({userId, status: 'declined'})}
            />
            <Button
                compact
                variant="soft"
                title="Accept"
                label={`Accept ${displayName}`}
                loading={given === 'accepted'}
                disabled={given === 'declined'}
                onPress={() => answer.mutate({userId, status: 'accepted'})}
            />
        </ButtonRow>
    );
}
