import {useState, type ReactElement} from 'react';
import WithGroup from '../../components/groups/WithGroup';
import type {ScreenParams} from '../../definitions/Screens';
import {draftOfSession, newDraft} from '../../entities/setup/SetupDraft';
import {useNow} from '../../hooks/useNow';
import {useAccountScope} from '../../hooks/useScreenContext';
import {useTitle} from '../../hooks/useTopBar';
import SetupForm from './setup/SetupForm';

type Props = ScreenParams['Sessions/Setup'];

export default function SessionsSetup(target: Props): ReactElement {
    const {groupId, editSessionId} = target;
    const {sessions} = useAccountScope();
    const now = useNow();
    const [edited] = useState(() => editSessionId && sessions.get(editSessionId).state.getState().view?.session);
    useTitle(editSessionId && 'Edit session');
    return (
        <WithGroup groupId={groupId}>
            {group => (
                <SetupForm
                    target={target}
                    memberCount={group.members.length}
                    firstDraft={edited ? draftOfSession(edited, now) : newDraft(group.lastSetup)}
                />
            )}
        </WithGroup>
    );
}
