import type {ReactElement} from 'react';
import {namesOf} from '../../../entities/roster';
import type {SessionView} from '../../../entities/SessionView';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useRosterActions} from '../../../hooks/useRosterActions';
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
