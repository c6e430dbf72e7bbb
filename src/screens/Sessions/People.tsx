import type {ReactElement} from 'react';
import type {ScreenParams} from '../../definitions/Screens';
import {useDecisionReveal} from '../../hooks/session/useDecisionReveal';
import {useSession} from '../../hooks/session/useSession';
import Roster from './people/Roster';
import Unavailable from './show/Unavailable';

type Props = ScreenParams['Sessions/People'];

export default function SessionsPeople({sessionId}: Props): ReactElement {
    const {view} = useSession(sessionId);
    useDecisionReveal(sessionId);
    return view ? <Roster view={view} /> : <Unavailable sessionId={sessionId} />;
}
