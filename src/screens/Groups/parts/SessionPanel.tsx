import type {Group, SessionSummary} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Panel from '../../../components/Panel';
import PanelHeader from '../../../components/PanelHeader';
import Pill from '../../../components/Pill';
import CuisineArt from '../../../components/places/CuisineArt';
import {memberName} from '../../../entities/groups/groups';
import {describeOuting, describeStart} from '../../../entities/groups/sessionSummaries';
import {useMe} from '../../../hooks/account/useMe';
import {useNow} from '../../../hooks/useNow';
import {spacing} from '../../../styles/theme';
import AskToJoin from './AskToJoin';
import ParticipantActions from './ParticipantActions';

interface Props {
    group: Group;
    session: SessionSummary;
}

/** The active session, which takes the place of Start session until it ends. */
export default function SessionPanel({group, session}: Props): ReactElement {
    const me = useMe();
    const now = useNow();
    const {decision, hostId, participantIds} = session;
    const host = hostId === me.id ? 'you' : memberName(group, hostId);
    return (
        <Panel>
            <View style={styles.pills}>
                <Pill tone="primary" icon="utensils">
                    Active session
                </Pill>
                {decision?.isSample && <Pill>Sample</Pill>}
            </View>
            <PanelHeader
                leading={decision && <CuisineArt place={decision} size={48} />}
                title={decision ? `Going to ${decision.name}` : describeOuting(session)}
                subtitle={`${describeStart(session, now)}, hosted by ${host}`}
            />
            {participantIds.includes(me.id) ? (
                <ParticipantActions group={group} session={session} />
            ) : (
                <AskToJoin session={session} />
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
