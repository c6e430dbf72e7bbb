import type {ReactElement} from 'react';
import EmptyState from '../../components/EmptyState';
import MatchList from '../../components/places/MatchList';
import QueryView from '../../components/QueryView';
import ScrollScreen from '../../components/shell/ScrollScreen';
import type {ScreenParams} from '../../definitions/Screens';
import {useApiQuery} from '../../hooks/useApi';
import {useNavigation} from '../../hooks/useNavigation';
import OwnStars from './parts/OwnStars';
import RecapHeader from './parts/RecapHeader';

type Props = ScreenParams['History/Show'];

export default function HistoryShow({sessionId}: Props): ReactElement {
    const navigation = useNavigation();
    const query = useApiQuery('getRecap', {sessionId});
    return (
        <ScrollScreen onRefresh={query.refetch}>
            <QueryView query={query}>
                {recap => (
                    <>
                        <RecapHeader session={recap.session} />
                        <MatchList
                            outcome={recap}
                            whenEmpty={
                                <EmptyState
                                    icon="heart-broken"
                                    title="No matches"
                                    message="The session ended before everyone liked the same place."
                                />
                            }
                            renderUnderMatch={recap.canRate ? place => <OwnStars place={place} /> : undefined}
                            onOpen={restaurant => {
                                const canRate = recap.canRate && recap.matches.some(({id}) => id === restaurant.id);
                                navigation.push('Restaurants/Show', {restaurant, canRate});
                            }}
                        />
                    </>
                )}
            </QueryView>
        </ScrollScreen>
    );
}
