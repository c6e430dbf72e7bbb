import type {Participant} from '@noshnod/contract';
import type {ComponentProps, ReactElement} from 'react';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import Pill from '../../../components/Pill';
import {STANDING_NAMES} from '../../../entities/session/absences';
import {findPerson} from '../../../entities/session/roster';
import type {SessionView} from '../../../entities/session/SessionView';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'button' | 'indicator' | 'isChecked' | 'onPress'> {
    view: SessionView;
    participant: Participant;
}

export default function ParticipantRow({view, participant: {userId, progress}, ...row}: Props): ReactElement {
    const person = findPerson(view, userId);
    return (
        <ListRow
            title={userId === view.userId ? `${person.displayName} (you)` : person.displayName}
            subtitle={STANDING_NAMES[progress]}
            leading={<Avatar person={person} />}
            detail={userId === view.session.hostId && <Pill tone="primary">Host</Pill>}
            {...row}
        />
    );
}
