import type {Restaurant} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {likesOn} from '../../../entities/session/outcome';
import {isActiveHost} from '../../../entities/session/roster';
import {useDecisionReveal} from '../../../hooks/session/useDecisionReveal';
import {useSession} from '../../../hooks/session/useSession';
import GoHere from './GoHere';
import Header from './Header';

interface Props {
    place: Restaurant;
    sessionId: string;
}

/** The header of a place that was opened from a session, which it goes on following. */
export default function SessionHeader({place, sessionId}: Props): ReactElement {
    const {view} = useSession(sessionId);
    useDecisionReveal(sessionId);
    const canChoose =
        view && isActiveHost(view) && likesOn(view, place) > 0 && view.session.decision?.restaurantId !== place.id;
    return (
        <>
            <Header place={place} plannedAt={view?.session.openAt} />
            {canChoose && <GoHere view={view} place={place} />}
        </>
    );
}
