import type {ReactElement} from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import QueryView from '../../components/QueryView';
import ScrollScreen from '../../components/shell/ScrollScreen';
import {currentSessions} from '../../entities/groups/home';
import {useMe} from '../../hooks/account/useMe';
import {useGroups} from '../../hooks/groups/useGroups';
import {useFriendsBadge} from '../../hooks/people/useFriendsBadge';
import {useRatingPrompt} from '../../hooks/places/useRatingPrompt';
import {useApiQuery} from '../../hooks/useApi';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useRefresh} from '../../hooks/useRefresh';
import DecisionCard from './parts/DecisionCard';
import FirstSteps from './parts/FirstSteps';
import GroupList from './parts/GroupList';
import InvitationCard from './parts/InvitationCard';
import RatingCard from './parts/RatingCard';
import ResumeCard from './parts/ResumeCard';

export default function HomeShow(): ReactElement {
    const {showModal} = useNavigation();
    const me = useMe();
    const now = useNow();
    const refresh = useRefresh();
    const groups = useGroups();
    const invitations = useApiQuery('listInvitations', {}).data?.invitations ?? [];
    const rating = useRatingPrompt();
    useFriendsBadge();
    const footer = (
        <ButtonRow>
            <Button
                compact
                variant={groups.data?.length === 0 ? 'filled' : 'soft'}
                title="Create group"
                onPress={() => showModal('Groups/New', {})}
            />
            <Button compact variant="soft" title="Join group" onPress={() => showModal('Groups/Join', {})} />
        </ButtonRow>
    );
    return (
        <ScrollScreen onRefresh={refresh} footer={footer}>
            {invitations.map(invitation => (
                <InvitationCard key={invitation.groupId} invitation={invitation} />
            ))}
            {currentSessions(groups.data ?? [], me.id, now).map(session =>
                session.decision ? (
                    <DecisionCard key={session.id} session={session} place={session.decision} />
                ) : (
                    <ResumeCard key={session.id} session={session} />
                ),
            )}
            {rating && <RatingCard key={rating.prompt.sessionId} prompt={rating.prompt} onDismiss={rating.dismiss} />}
            <QueryView query={groups}>
                {list => (list.length > 0 ? <GroupList groups={list} /> : <FirstSteps />)}
            </QueryView>
        </ScrollScreen>
    );
}
