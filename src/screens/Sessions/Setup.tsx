import {useState, type ReactElement} from 'react';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import ScrollScreen from '../../components/ScrollScreen';
import type {ScreenParams} from '../../definitions/Screens';
import {draftOfSession, newDraft} from '../../entities/setup/SetupDraft';
import {useNow} from '../../hooks/useConnection';
import {useGroup} from '../../hooks/useGroups';
import {useTitle} from '../../hooks/useNavigation';
import {useAccountScope} from '../../hooks/useScreenContext';
import SetupForm from './setup/SetupForm';

type Props = ScreenParams['Sessions/Setup'];

export default function SessionsSetup(target: Props): ReactElement {
    const {groupId, editSessionId} = target;
    const {sessions} = useAccountScope();
    const group = useGroup(groupId);
    const now = useNow();
    const [edited] = useState(() => editSessionId && sessions.get(editSessionId).state.getState().view?.session);
    useTitle(editSessionId && 'Edit session');
    if (!group.data) {
        return (
            <ScrollScreen>
                <QueryView query={group}>
                    {() => (
                        <EmptyState
                            icon="users"
                            title="You're no longer in this group"
                            message="Ask a member to invite you."
                        />
                    )}
                </QueryView>
            </ScrollScreen>
        );
    }
    return (
        <SetupForm
            target={target}
            memberCount={group.data.members.length}
            firstDraft={edited ? draftOfSession(edited, now) : newDraft(group.data.lastSetup)}
        />
    );
}
