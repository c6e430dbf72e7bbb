import type {ReactElement} from 'react';
import {namesOf} from '../../../entities/session/roster';
import type {SessionView} from '../../../entities/session/SessionView';
import {useRosterActions} from '../../../hooks/session/useRosterActions';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import NoticeBar from './NoticeBar';

interface Props {
    view: SessionView;
}

export default function JoinRequests({view}: Props): ReactElement {
    const {add} = useRosterActions(view);
    const message = `${namesOf(view, view.joinRequestIds)} asked to join`;
    useAnnouncement(message);
    return (
        <NoticeBar
            tone="primary"
            icon="user-plus"
            message={message}
            action="Add"
            onPress={() => add(view.joinRequestIds)}
        />
    );
}
