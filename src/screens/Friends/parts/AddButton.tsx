import type {Person} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import {useApiAction} from '../../../hooks/useApi';

interface Props {
    person: Person;
}

export default function AddButton({person}: Props): ReactElement {
    const request = useApiAction('requestFriend', "Couldn't send the request");
    return (
        <Button
            compact
            variant="soft"
            icon="user-plus"
            title="Add"
            label={`Add ${person.displayName}`}
            // It stays busy until the refreshed results take it away.
            loading={request.isPending || request.isSuccess}
            onPress={() => request.mutate({userId: person.id})}
        />
    );
}
