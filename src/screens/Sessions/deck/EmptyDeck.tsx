import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import {isActiveHost} from '../../../entities/session/roster';
import type {SessionView} from '../../../entities/session/SessionView';
import {explainEmptyDeck} from '../../../entities/session/sessionWords';
import {useNavigation} from '../../../hooks/useNavigation';

interface Props {
    view: SessionView;
}

export default function EmptyDeck({view}: Props): ReactElement {
    const navigation = useNavigation();
    const {id, groupId} = view.session;
    if (view.candidates.length > 0) {
        return (
            <EmptyState
                icon="eye-slash"
                title="You've hidden every place here"
                message="Restore some in Settings, and they'll be back in your next session.">
                <Button
                    title="Hidden restaurants"
                    onPress={() => navigation.openInTab('Settings', [{name: 'Settings/Hidden', params: {}}])}
                />
            </EmptyState>
        );
    }
    return (
        <EmptyState
            icon="search-location"
            title="No restaurants found. Widen radius or filters"
            message={explainEmptyDeck(view)}>
            {isActiveHost(view) && (
                <Button
                    title="Edit"
                    onPress={() => navigation.showModal('Sessions/Setup', {groupId, editSessionId: id})}
                />
            )}
        </EmptyState>
    );
}
