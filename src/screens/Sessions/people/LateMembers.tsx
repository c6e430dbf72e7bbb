import type {ReactElement} from 'react';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import SectionTitle from '../../../components/SectionTitle';
import {isActiveHost, outsiders} from '../../../entities/session/roster';
import type {SessionView} from '../../../entities/session/SessionView';
import {useGroup} from '../../../hooks/groups/useGroups';

interface Props {
    view: SessionView;
    onAdd(userIds: string[]): void;
}

/** Members who joined the group after the session started. */
export default function LateMembers({view, onAdd}: Props): ReactElement {
    const late = outsiders(view, useGroup(view.session.groupId).data?.members ?? []);
    return (
        <>
            {late.length > 0 && <SectionTitle>Joined the group later</SectionTitle>}
            {late.map(person => (
                <ListRow
                    key={person.id}
                    title={person.displayName}
                    subtitle={view.joinRequestIds.includes(person.id) ? 'Asked to join' : 'Not in this session'}
                    leading={<Avatar person={person} />}
                    button={
                        isActiveHost(view) && {
                            title: 'Add',
                            label: `Add ${person.displayName}`,
                            onPress: () => onAdd([person.id]),
                        }
                    }
                />
            ))}
        </>
    );
}
