import type {ReactElement} from 'react';
import EmptyState from '../../components/EmptyState';
import PastSessionRow from '../../components/groups/PastSessionRow';
import NextPage from '../../components/NextPage';
import ListScreen from '../../components/shell/ListScreen';
import type {ScreenParams} from '../../definitions/Screens';
import {useGroup} from '../../hooks/groups/useGroups';
import {usePastSessions} from '../../hooks/groups/usePastSessions';
import {useNow} from '../../hooks/useNow';
import {useTitle} from '../../hooks/useTopBar';

type Props = ScreenParams['History/Group'];

export default function HistoryGroup({groupId}: Props): ReactElement {
    const sessions = usePastSessions(groupId);
    const now = useNow();
    useTitle(useGroup(groupId).data?.name);
    const loadMore = (): void => {
        if (sessions.hasNextPage && !sessions.isFetchingNextPage) {
            void sessions.fetchNextPage();
        }
    };
    return (
        <ListScreen
            query={sessions}
            renderItem={({item}) => <PastSessionRow session={item} now={now} />}
            onEndReached={loadMore}
            ListFooterComponent={
                sessions.hasNextPage ? (
                    <NextPage
                        title="Earlier sessions"
                        isLoading={sessions.isFetchingNextPage}
                        error={sessions.error}
                        load={loadMore}
                    />
                ) : null
            }
            whenEmpty={
                <EmptyState icon="history" title="No past sessions yet" message="Each one lands here when it ends." />
            }
        />
    );
}
