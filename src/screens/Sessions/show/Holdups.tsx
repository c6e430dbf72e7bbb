import type {ReactElement} from 'react';
import ListRow from '../../../components/ListRow';
import {awaited, canTakeOver, droppable} from '../../../entities/session/absences';
import {namesOf} from '../../../entities/session/roster';
import type {SessionView} from '../../../entities/session/SessionView';
import {useRosterActions} from '../../../hooks/session/useRosterActions';
import {useNow} from '../../../hooks/useNow';

interface Props {
    view: SessionView;
    /** Leads the host to the list of those who can be dropped. */
    onGoOn?(): void;
}

/** Who holds the group up, and what this user can do about it. */
export default function Holdups({view, onGoOn}: Props): ReactElement {
    const {remind, takeOver} = useRosterActions(view);
    const now = useNow(5000);
    const awaitedIds = awaited(view).map(({userId}) => userId);
    return (
        <>
            {awaitedIds.length > 0 && (
                <ListRow
                    icon="bell"
                    title="Remind them"
                    subtitle={`Waiting for ${namesOf(view, awaitedIds)}`}
                    indicator="share-alt"
                    onPress={remind}
                />
            )}
            {onGoOn && droppable(view, now).length > 0 && (
                <ListRow icon="forward" title="Go on without them" onPress={onGoOn} />
            )}
            {canTakeOver(view, view.userId, now) && (
                <ListRow
                    icon="crown"
                    title="Take over as host"
                    subtitle={`${namesOf(view, [view.session.hostId])} has been away for ten minutes or more`}
                    onPress={takeOver}
                />
            )}
        </>
    );
}
