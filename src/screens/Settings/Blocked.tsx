import type {ReactElement} from 'react';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/shell/ListScreen';
import {useApiQuery} from '../../hooks/useApi';
import BlockedRow from './parts/BlockedRow';

export default function SettingsBlocked(): ReactElement {
    const people = useApiQuery('listBlocks', {}, {select: ({blocked}) => blocked});
    return (
        <ListScreen
            query={people}
            hint="Nobody is told when you block or unblock them. Unblocking doesn't make you friends again."
            renderItem={({item}) => <BlockedRow person={item} />}
            whenEmpty={
                <EmptyState
                    icon="ban"
                    title="Nobody is blocked"
                    message="To block someone, tap their name in a group, or one of their messages."
                />
            }
        />
    );
}
