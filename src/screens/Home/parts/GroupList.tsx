import type {Group} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import Pill from '../../../components/Pill';
import SectionTitle from '../../../components/SectionTitle';
import {activeSessionOf, describeMembers} from '../../../entities/groups/groups';
import {useMe} from '../../../hooks/account/useMe';
import {useGroupMenu} from '../../../hooks/groups/useGroupMenu';
import {useNavigation} from '../../../hooks/useNavigation';

interface Props {
    groups: Group[];
}

export default function GroupList({groups}: Props): ReactElement {
    const me = useMe();
    const navigation = useNavigation();
    const showGroupMenu = useGroupMenu();
    return (
        <>
            <SectionTitle>Your groups</SectionTitle>
            {groups.map(group => (
                <ListRow
                    key={group.id}
                    title={group.name}
                    subtitle={activeSessionOf(group) ? undefined : describeMembers(group, me.id)}
                    leading={
                        <Avatar square size={48} person={{id: group.id, displayName: group.name, photoUrl: null}} />
                    }
                    badge={
                        activeSessionOf(group) && (
                            <Pill tone="primary" icon="utensils">
                                Active session
                            </Pill>
                        )
                    }
                    onPress={() => navigation.push('Groups/Show', {groupId: group.id})}
                    onLongPress={() => showGroupMenu(group)}
                />
            ))}
        </>
    );
}
