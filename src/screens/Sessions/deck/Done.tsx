import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import {awaited} from '../../../entities/session/absences';
import {namesOf} from '../../../entities/session/roster';
import type {SessionView} from '../../../entities/session/SessionView';
import {chooserName} from '../../../entities/session/sessionWords';
import {useRosterActions} from '../../../hooks/session/useRosterActions';
import {useAnnouncement} from '../../../hooks/useAnnouncement';

interface Props {
    view: SessionView;
    onShowMatches(): void;
}

const TITLE = "You're done. Waiting for others";

export default function Done({view, onShowMatches}: Props): ReactElement {
    const {remind} = useRosterActions(view);
    const awaitedIds = awaited(view).map(({userId}) => userId);
    const isWaiting = awaitedIds.length > 0;
    useAnnouncement(TITLE);
    return (
        <EmptyState
            icon="flag-checkered"
            title={TITLE}
            message={
                isWaiting
                    ? `Still to finish: ${namesOf(view, awaitedIds)}.`
                    : `Everyone has finished, so it's up to ${chooserName(view)} now.`
            }>
            <Button title="See matches" onPress={onShowMatches} />
            {isWaiting && <Button variant="plain" icon="bell" title="Remind them" onPress={remind} />}
        </EmptyState>
    );
}
