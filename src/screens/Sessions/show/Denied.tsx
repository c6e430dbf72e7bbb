import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import QueryView from '../../../components/QueryView';
import {useApiQuery} from '../../../hooks/useApi';
import {useNavigation} from '../../../hooks/useNavigation';
import {isTemporary} from '../../../services/api/ApiError';
import Outside from './Outside';

interface Props {
    sessionId: string;
}

/** For someone whom the session turned away. Only members of its group get a recap, which tells the two apart. */
export default function Denied({sessionId}: Props): ReactElement {
    const navigation = useNavigation();
    const recap = useApiQuery('getRecap', {sessionId});
    if (recap.error && !isTemporary(recap.error)) {
        return (
            <EmptyState
                icon="lock"
                title="This session isn't open to you"
                message="Only members of its group can see it. Ask one of them for the invite code.">
                <Button title="Go to Home" onPress={() => navigation.openInTab('Home', [])} />
            </EmptyState>
        );
    }
    return <QueryView query={recap}>{({session}) => <Outside session={session} />}</QueryView>;
}
