import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PastSessions from '../../components/groups/PastSessions';
import SectionTitle from '../../components/SectionTitle';
import ListScreen from '../../components/shell/ListScreen';
import {useGroups} from '../../hooks/groups/useGroups';
import {useNavigation} from '../../hooks/useNavigation';

const SESSIONS_PER_GROUP = 4;

export default function HistoryList(): ReactElement {
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const {data, error, refetch} = useGroups();
    const groupsWithSessions = {
        data: data?.filter(group => group.latestSession),
        error,
        refetch: () => Promise.all([refetch(), queryClient.invalidateQueries({queryKey: ['listPastSessions']})]),
    };
    return (
        <ListScreen
            query={groupsWithSessions}
            renderItem={({item: group}) => (
                <>
                    <SectionTitle>{group.name}</SectionTitle>
                    <PastSessions groupId={group.id} limit={SESSIONS_PER_GROUP} />
                </>
            )}
            whenEmpty={
                <EmptyState
                    icon="history"
                    title="No past sessions yet"
                    message="When a session ends, its matches land here for you to revisit and rate.">
                    <Button title="Go to your groups" onPress={() => navigation.openInTab('Home', [])} />
                </EmptyState>
            }
        />
    );
}
