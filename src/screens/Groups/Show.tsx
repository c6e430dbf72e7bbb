import type {ReactElement} from 'react';
import ListRow from '../../components/ListRow';
import PastSessions from '../../components/PastSessions';
import ScrollScreen from '../../components/ScrollScreen';
import SectionTitle from '../../components/SectionTitle';
import Spinner from '../../components/Spinner';
import WithGroup from '../../components/WithGroup';
import type {ScreenParams} from '../../definitions/Screens';
import {activeSessionOf} from '../../entities/groups';
import {useGroupActions} from '../../hooks/useGroupActions';
import {useGroup} from '../../hooks/useGroups';
import {useMe} from '../../hooks/useMe';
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
