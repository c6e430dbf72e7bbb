import type {Person} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import {useApiAction} from '../../../hooks/useApi';
import {useApp} from '../../../hooks/useScreenContext';

interface Props {
    person: Person;
}

export default function BlockedRow({person}: Props): ReactElement {
    const {id, displayName} = person;
    const {toasts} = useApp();
    const unblocking = useApiAction('unblock', `Couldn't unblock ${displayName}`, {
        onSuccess: () => toasts.show({tone: 'info', title: `${displayName} is unblocked`}),
    });
    return (
        <ListRow
            leading={<Avatar person={person} />}
            title={displayName}
            button={{
                title: 'Unblock',
                label: `Unblock ${displayName}`,
                loading: unblocking.isPending,
                onPress: () => unblocking.mutate({userId: id}),
            }}
        />
    );
}
