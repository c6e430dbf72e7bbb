import type {RestaurantLabel, SessionSummary} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Icon from '../../../components/Icon';
import Panel from '../../../components/Panel';
import PanelHeader from '../../../components/PanelHeader';
import CuisineArt from '../../../components/places/CuisineArt';
import {describeCompany} from '../../../entities/groups/sessionSummaries';
import {useNavigation} from '../../../hooks/useNavigation';

interface Props {
    session: SessionSummary;
    place: RestaurantLabel;
}

export default function DecisionCard({session, place}: Props): ReactElement {
    const navigation = useNavigation();
    const screen = session.status === 'active' ? 'Sessions/Decision' : 'History/Show';
    return (
        <Panel onPress={() => navigation.push(screen, {sessionId: session.id})}>
            <PanelHeader
                leading={<CuisineArt place={place} size={48} />}
                title={`Going to ${place.name}`}
                subtitle={describeCompany(session.groupName, place)}
                trailing={<Icon name="chevron-right" size={13} color="outline" />}
            />
        </Panel>
    );
}
