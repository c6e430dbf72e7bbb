import type {Relation, RouteReply} from '@noshnod/contract';
import type {ReactNode} from 'react';
import EmptyState from '../../../components/EmptyState';
import {countOf} from '../../../entities/wording';
import {usePersonMenu} from '../../../hooks/people/usePersonMenu';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import PersonRow from './PersonRow';

type Props = RouteReply<'searchUsers'>;

const RELATIONS: Partial<Record<Relation, string>> = {
    friend: 'Friend',
    incoming: 'Sent you a request',
    outgoing: 'Request sent',
};

export default function SearchResults({users}: Props): ReactNode {
    const showPersonMenu = usePersonMenu();
    useAnnouncement(`${countOf(users.length, 'person', 'people')} found`);
    if (users.length === 0) {
        return (
            <EmptyState
                icon="user-slash"
                title="Nobody found"
                message="Check the spelling, or try the whole email address that they signed up with."
            />
        );
    }
    return users.map(({relation, ...person}) => (
        <PersonRow
            key={person.id}
            person={person}
            relation={relation}
            subtitle={RELATIONS[relation]}
            onPress={showPersonMenu}
        />
    ));
}
