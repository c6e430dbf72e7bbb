import type {ReactElement} from 'react';
import EmptyState from '../../../components/EmptyState';
import HintBox from '../../../components/HintBox';
import Inset from '../../../components/Inset';
import type {SessionView} from '../../../entities/session/SessionView';
import {chooserName} from '../../../entities/session/sessionWords';

interface Props {
    view: SessionView;
}

/** Once there are near-matches, it shrinks to a hint and leaves them the room. */
export default function NoMatch({view}: Props): ReactElement {
    const {status} = view.session;
    const title = status === 'active' ? 'No matches yet' : 'No matches';
    if (!view.totals.some(total => total.likes > 0)) {
        return <EmptyState icon="heart" title={title} message="A place matches when everyone likes it." />;
    }
    const advice =
        status === 'active'
            ? `If no place pleases everyone, ${chooserName(view)} can choose a near-match.`
            : 'These came closest.';
    return (
        <Inset>
            <HintBox icon="heart" message={`${title}. ${advice}`} />
        </Inset>
    );
}
