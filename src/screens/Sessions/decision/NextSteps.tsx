import type {Restaurant} from '@noshnod/contract';
import type {ReactElement} from 'react';
import ListRow from '../../../components/ListRow';
import Pill from '../../../components/Pill';
import type {SessionPanel} from '../../../definitions/Screens';
import {unreadCount} from '../../../entities/chat/messages';
import {formatTime} from '../../../entities/dates';
import {isRatable} from '../../../entities/session/outcome';
import {isActiveHost} from '../../../entities/session/roster';
import type {SessionView} from '../../../entities/session/SessionView';
import {useEndSession} from '../../../hooks/session/useEndSession';
import {useNavigation} from '../../../hooks/useNavigation';

interface Props {
    view: SessionView;
    place: Restaurant;
}

export default function NextSteps({view, place}: Props): ReactElement {
    const {id: sessionId, status, endsAt} = view.session;
    const navigation = useNavigation();
    const endSession = useEndSession();
    const unread = unreadCount(view);
    // A notification opens the decision with no session beneath it to go back to.
    const showPanel = (panel: SessionPanel): Promise<void> =>
        navigation.openInTab('Home', [{name: 'Sessions/Show', params: {sessionId, panel}}]);
    return (
        <>
            <ListRow
                icon="map-marker-alt"
                title="Hours and details"
                subtitle={place.address ?? undefined}
                onPress={() =>
                    navigation.push('Restaurants/Show', {restaurant: place, sessionId, canRate: isRatable(view, place)})
                }
            />
            <ListRow
                icon="comments"
                title="Chat"
                subtitle={status === 'active' ? `The session ends at ${formatTime(endsAt)}` : 'The session has ended'}
                detail={unread > 0 && <Pill tone="primary">{`${unread} new`}</Pill>}
                onPress={() => showPanel('chat')}
            />
            {isActiveHost(view) && (
                <>
                    <ListRow icon="exchange-alt" title="Change the decision" onPress={() => showPanel('matches')} />
                    <ListRow
                        icon="stop-circle"
                        title="End session"
                        isDestructive
                        onPress={() => endSession(sessionId)}
                    />
                </>
            )}
        </>
    );
}
