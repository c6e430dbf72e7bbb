import type {ReactElement} from 'react';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import NextPage from '../../components/NextPage';
import PastSessionRow from '../../components/PastSessionRow';
import type {ScreenParams} from '../../definitions/Screens';
import {useGroup} from '../../hooks/useGroups';
import {useNow} from '../../hooks/useNow';
import {usePastSessions} from '../../hooks/usePastSessions';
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
