import type {ReactElement} from 'react';
import SectionTitle from '../../../components/SectionTitle';
import {isActiveHost, namesOf} from '../../../entities/session/roster';
import type {SessionView} from '../../../entities/session/SessionView';
import ParticipantRow from './ParticipantRow';

interface Props {
    view: SessionView;
    onCountAgain(userId: string): void;
}

export default function DroppedPeople({view, onCountAgain}: Props): ReactElement {
    const dropped = view.participants.filter(participant => participant.dropped);
    return (
        <>
            {dropped.length > 0 && <SectionTitle>Not counted toward matches</SectionTitle>}
            {dropped.map(participant => (
                <ParticipantRow
                    key={participant.userId}
                    view={view}
                    participant={participant}
                    button={
                        isActiveHost(view) && {
                            title: 'Count again',
                            label: `Count again: ${namesOf(view, [participant.userId])}`,
                            onPress: () => onCountAgain(participant.userId),
                        }
                    }
                />
            ))}
        </>
    );
}
