import type {ReactElement} from 'react';
import EmptyState from '../../../components/EmptyState';
import HintBox from '../../../components/HintBox';
import Inset from '../../../components/Inset';
import {namesOf} from '../../../entities/absences';
import type {SessionView} from '../../../entities/SessionView';

interface Props {
    view: SessionView;
}

/** Once there are near-matches, it shrinks to a hint and leaves them the room. */
export default function NoMatch({view}: Props): ReactElement {
    const {status, hostId} = view.session;
    const title = status === 'active' ? 'No matches yet' : 'No matches';
    if (!view.totals.some(total => total.likes > 0)) {
        return <EmptyState icon="heart" title={title} message="A place matches when everyone likes it." />;
    }
    const chooser = hostId === view.userId ? 'you' : namesOf(view, [hostId]);
    const advice =
        status === 'active'
            ? `If no place pleases everyone, ${chooser} can choose a near-match.`
            : 'These came closest.';
    return (
        <Inset>
            <HintBox icon="heart" message={`${title}. ${advice}`} />
        </Inset>
    );
}
