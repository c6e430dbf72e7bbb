import difference from 'lodash/difference';
import {memo, type ReactElement} from 'react';
import {shallow} from 'zustand/vanilla/shallow';
import HintBox from '../../../components/HintBox';
import Inset from '../../../components/Inset';
import SectionTitle from '../../../components/SectionTitle';
import ScrollScreen from '../../../components/shell/ScrollScreen';
import {droppable, slowestFirst} from '../../../entities/session/absences';
import {countedParticipants, findPerson, isDropped, namesOf} from '../../../entities/session/roster';
import type {SessionView} from '../../../entities/session/SessionView';
import {usePersonMenu} from '../../../hooks/people/usePersonMenu';
import {useRosterActions} from '../../../hooks/session/useRosterActions';
import {useNow} from '../../../hooks/useNow';
import Holdups from '../show/Holdups';
import DroppedPeople from './DroppedPeople';
import LateMembers from './LateMembers';
import ParticipantRow from './ParticipantRow';
import QuietPeople from './QuietPeople';

interface Props {
    view: SessionView;
}

function Roster({view}: Props): ReactElement {
    const {add, drop, countAgain} = useRosterActions(view);
    const showPersonMenu = usePersonMenu();
    const quiet = droppable(view, useNow(5000));
    const isActive = view.session.status === 'active';
    const host = namesOf(view, [view.session.hostId]);
    return (
        <ScrollScreen>
            {isActive && isDropped(view, view.userId) && (
                <Inset>
                    <HintBox
                        icon="user-clock"
                        message={`The group went on while you were away. Your swipes are kept, and the host, ${host}, can count them again.`}
                    />
                </Inset>
            )}
            {isActive && <Holdups view={view} />}
            {quiet.length > 0 && <QuietPeople view={view} quiet={quiet} onDrop={drop} />}
            <SectionTitle>{quiet.length > 0 ? 'Everyone else' : 'In this session'}</SectionTitle>
            {slowestFirst(difference(countedParticipants(view), quiet)).map(participant => (
                <ParticipantRow
                    key={participant.userId}
                    view={view}
                    participant={participant}
                    indicator="ellipsis-h"
                    onPress={
                        participant.userId === view.userId
                            ? undefined
                            : () => showPersonMenu(findPerson(view, participant.userId))
                    }
                />
            ))}
            <DroppedPeople view={view} onCountAgain={countAgain} />
            {isActive && <LateMembers view={view} onAdd={add} />}
        </ScrollScreen>
    );
}

const withoutTotals = ({view}: Props): object => ({...view, totals: null, version: null});

// Others' swipes change the totals many times a second, and nothing here shows them.
export default memo(Roster, (before, after) => shallow(withoutTotals(before), withoutTotals(after)));
