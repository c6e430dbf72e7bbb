import type {Group, SessionSummary} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Button from '../../../components/Button';
import HintBox from '../../../components/HintBox';
import Text from '../../../components/Text';
import {memberName} from '../../../entities/groups/groups';
import {canTakeOver} from '../../../entities/session/absences';
import {listOf} from '../../../entities/wording';
import {useMe} from '../../../hooks/account/useMe';
import {useEndSession} from '../../../hooks/session/useEndSession';
import {useSession} from '../../../hooks/session/useSession';
import {useNavigation} from '../../../hooks/useNavigation';
import {useNow} from '../../../hooks/useNow';

interface Props {
    group: Group;
    session: SessionSummary;
}

export default function ParticipantActions({group, session}: Props): ReactElement {
    const {id: sessionId, hostId, joinRequestIds, decision} = session;
    const me = useMe();
    const now = useNow();
    const {push, showModal} = useNavigation();
    const {view} = useSession(sessionId);
    const endSession = useEndSession();
    const isHost = hostId === me.id;
    const askers = isHost ? joinRequestIds.map(id => memberName(group, id)) : [];
    return (
        <>
            {askers.length > 0 && (
                <HintBox tone="primary" icon="hand-paper" message={`${listOf(askers)} asked to join.`}>
                    <Button
                        compact
                        variant="plain"
                        title="Review"
                        onPress={() => push('Sessions/People', {sessionId})}
                    />
                </HintBox>
            )}
            {decision ? (
                <Button title="See the decision" onPress={() => push('Sessions/Decision', {sessionId})} />
            ) : (
                <Button title="Resume" onPress={() => push('Sessions/Show', {sessionId})} />
            )}
            {isHost || (view && canTakeOver(view, me.id, now)) ? (
                <View>
                    <Button
                        compact
                        variant="plain"
                        title="End it and start a new one"
                        onPress={() => showModal('Sessions/Setup', {groupId: group.id, replacesSessionId: sessionId})}
                    />
                    {isHost && (
                        <Button
                            compact
                            variant="plain"
                            tone="error"
                            title="End session"
                            onPress={() => endSession(sessionId)}
                        />
                    )}
                </View>
            ) : (
                <Text variant="caption" color="muted" centered>
                    A new session can start when this one ends.
                </Text>
            )}
        </>
    );
}
