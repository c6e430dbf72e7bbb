import type {ReactElement} from 'react';
import PastSessions from '../../components/groups/PastSessions';
import WithGroup from '../../components/groups/WithGroup';
import ListRow from '../../components/ListRow';
import SectionTitle from '../../components/SectionTitle';
import ScrollScreen from '../../components/shell/ScrollScreen';
import Spinner from '../../components/Spinner';
import type {ScreenParams} from '../../definitions/Screens';
import {activeSessionOf} from '../../entities/groups/groups';
import {useMe} from '../../hooks/account/useMe';
import {useGroupActions} from '../../hooks/groups/useGroupActions';
import {useGroup} from '../../hooks/groups/useGroups';
import {useNavigation} from '../../hooks/useNavigation';
import {useNotificationPrompt} from '../../hooks/useNotificationPrompt';
import {useRefresh} from '../../hooks/useRefresh';
import {useTitle} from '../../hooks/useTopBar';
import InvitePanel from './parts/InvitePanel';
import Members from './parts/Members';
import OwnerRows from './parts/OwnerRows';
import SessionPanel from './parts/SessionPanel';
import StartPanel from './parts/StartPanel';

type Props = ScreenParams['Groups/Show'];

export default function GroupsShow({groupId}: Props): ReactElement {
    const me = useMe();
    const refresh = useRefresh();
    const {leave, isLeaving} = useGroupActions(useNavigation().close);
    useTitle(useGroup(groupId).data?.name ?? 'Group');
    useNotificationPrompt();
    if (isLeaving) {
        return (
            <ScrollScreen>
                <Spinner />
            </ScrollScreen>
        );
    }
    return (
        <WithGroup groupId={groupId}>
            {group => {
                const session = activeSessionOf(group);
                return (
                    <ScrollScreen onRefresh={refresh}>
                        {session ? <SessionPanel group={group} session={session} /> : <StartPanel group={group} />}
                        <InvitePanel group={group} />
                        <Members group={group} />
                        <SectionTitle>Past sessions</SectionTitle>
                        <PastSessions groupId={groupId} limit={3} />
                        <SectionTitle>Manage</SectionTitle>
                        {group.ownerId === me.id && <OwnerRows group={group} />}
                        <ListRow icon="sign-out-alt" title="Leave group" isDestructive onPress={() => leave(group)} />
                    </ScrollScreen>
                );
            }}
        </WithGroup>
    );
}
