import type {ReactElement} from 'react';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/shell/ListScreen';
import {useApiQuery} from '../../hooks/useApi';
import {useIsInFront} from '../../hooks/useInFront';
import HiddenRow from './parts/HiddenRow';

export default function SettingsHidden(): ReactElement {
    // A place is hidden by a swipe, of which no event tells, so the list is fetched whenever it comes back in front.
    const hidden = useApiQuery('listHidden', {}, {enabled: useIsInFront(), select: ({restaurants}) => restaurants});
    return (
        <ListScreen
            query={hidden}
            hint="These stay out of your decks. Restore one to see it in future sessions."
            renderItem={({item}) => <HiddenRow place={item} />}
            whenEmpty={
                <EmptyState
                    icon="eye-slash"
                    title="Nothing hidden"
                    message="Choose “Don't suggest again” on a card, and that place will wait here instead."
                />
            }
        />
    );
}
