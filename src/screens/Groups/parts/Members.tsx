import type {Group, Member} from '@noshnod/contract';
import {useState, type ReactElement} from 'react';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Emblem from '../../../components/Emblem';
import ListRow from '../../../components/ListRow';
import Pill from '../../../components/Pill';
import SectionTitle from '../../../components/SectionTitle';
import {seatsLeft} from '../../../entities/groups/groups';
import {countOf} from '../../../entities/wording';
import {useMe} from '../../../hooks/account/useMe';
import {useGroupActions} from '../../../hooks/groups/useGroupActions';
import {usePersonMenu} from '../../../hooks/people/usePersonMenu';
import {useNavigation} from '../../../hooks/useNavigation';

interface Props {
    group: Group;
}

// A long list starts folded, so that what follows it stays within reach.
const LONGEST_UNFOLDED = 8;
const SHOWN_WHILE_FOLDED = 5;

export default function Members({group}: Props): ReactElement {
    const {members} = group;
    const me = useMe();
    const navigation = useNavigation();
    const showPersonMenu = usePersonMenu();
    const {removeMember} = useGroupActions();
    const [isFolded, setIsFolded] = useState(members.length > LONGEST_UNFOLDED);
    const shown = isFolded ? members.slice(0, SHOWN_WHILE_FOLDED) : members;
    const showMenu = (member: Member): void =>
        showPersonMenu(
            member,
            group.ownerId === me.id && {
                label: 'Remove from group',
                isDestructive: true,
                onPress: () => removeMember(group, member),
            },
        );
    return (
        <>
            <SectionTitle>{countOf(members.length, 'member')}</SectionTitle>
            {seatsLeft(group) > 0 && (
                <ListRow
                    title="Add friends"
                    leading={<Emblem icon="user-plus" size={40} />}
                    onPress={() => navigation.showModal('Groups/AddFriends', {groupId: group.id})}
                />
            )}
            {shown.map(member => (
                <ListRow
                    key={member.id}
                    title={member.displayName}
                    subtitle={member.id === me.id ? 'You' : undefined}
                    leading={<Avatar person={member} />}
                    detail={member.role === 'owner' && <Pill icon="crown">Owner</Pill>}
                    indicator="ellipsis-h"
                    onPress={member.id === me.id ? undefined : () => showMenu(member)}
                />
            ))}
            {shown.length < members.length && (
                <Button compact variant="plain" title="Show all members" onPress={() => setIsFolded(false)} />
            )}
        </>
    );
}
