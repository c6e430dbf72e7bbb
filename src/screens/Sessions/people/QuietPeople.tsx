import type {Participant} from '@noshnod/contract';
import xor from 'lodash/xor';
import {useState, type ReactElement} from 'react';
import Button from '../../../components/Button';
import Inset from '../../../components/Inset';
import SectionTitle from '../../../components/SectionTitle';
import Text from '../../../components/Text';
import {mostDroppable} from '../../../entities/session/absences';
import {namesOf} from '../../../entities/session/roster';
import type {SessionView} from '../../../entities/session/SessionView';
import ParticipantRow from './ParticipantRow';

interface Props {
    view: SessionView;
    /** Those whom the host may drop. */
    quiet: Participant[];
    onDrop(userIds: string[]): void;
}

export default function QuietPeople({view, quiet, onDrop}: Props): ReactElement {
    const [keptIds, setKeptIds] = useState<string[]>([]);
    const chosenIds = quiet.map(({userId}) => userId).filter(userId => !keptIds.includes(userId));
    const isTooMany = chosenIds.length > mostDroppable(view);
    const whom = chosenIds.length > 1 ? `${chosenIds.length} people` : namesOf(view, chosenIds);
    return (
        <>
            <SectionTitle>No swipe for two minutes or more</SectionTitle>
            {quiet.map(participant => (
                <ParticipantRow
                    key={participant.userId}
                    view={view}
                    participant={participant}
                    isChecked={chosenIds.includes(participant.userId)}
                    onPress={() => setKeptIds(xor(keptIds, [participant.userId]))}
                />
            ))}
            <Inset>
                {isTooMany && (
                    <Text variant="caption" color="muted">
                        At least two people must count, so uncheck someone to wait for.
                    </Text>
                )}
                <Button
                    title={`Go on without ${whom || 'them'}`}
                    disabled={chosenIds.length === 0 || isTooMany}
                    onPress={() => onDrop(chosenIds)}
                />
            </Inset>
        </>
    );
}
