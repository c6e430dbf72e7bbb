import type {Group, Person} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Inset from '../../../components/Inset';
import Panel from '../../../components/Panel';
import SectionTitle from '../../../components/SectionTitle';
import Text from '../../../components/Text';
import {useMe} from '../../../hooks/account/useMe';
import {useGroupActions} from '../../../hooks/groups/useGroupActions';

interface Props {
    person: Person;
    groups: Group[];
}

/** Blocking changes no membership, so this offers the ways out of the groups that the two share. */
export default function SharedGroups({person, groups}: Props): ReactElement | null {
    const me = useMe();
    const {leave, removeMember} = useGroupActions();
    if (groups.length === 0) {
        return null;
    }
    return (
        <>
            <SectionTitle>Groups that you share</SectionTitle>
            <Inset>
                <Text variant="caption" color="muted">
                    You both stay in these. There they still see your name, photo, messages, notes and progress, and
                    their swipes still count toward matches.
                </Text>
            </Inset>
            {groups.map(group => (
                <Panel key={group.id}>
                    <Text variant="heading">{group.name}</Text>
                    <ButtonRow>
                        <Button
                            compact
                            variant="soft"
                            tone="error"
                            title="Leave"
                            label={`Leave ${group.name}`}
                            onPress={() => leave(group)}
                        />
                        {group.ownerId === me.id && (
                            <Button
                                compact
                                variant="soft"
                                tone="error"
                                title="Remove them"
                                label={`Remove them from ${group.name}`}
                                onPress={() => removeMember(group, person)}
                            />
                        )}
                    </ButtonRow>
                </Panel>
            ))}
        </>
    );
}
