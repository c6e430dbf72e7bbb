import type {Person, Relation} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import AddButton from './AddButton';
import RequestAnswers from './RequestAnswers';

interface Props {
    person: Person;
    relation: Relation;
    subtitle?: string;
    onPress(person: Person): void;
}

export default function PersonRow({person, relation, subtitle, onPress}: Props): ReactElement {
    return (
        <ListRow
            title={person.displayName}
            subtitle={subtitle}
            leading={<Avatar person={person} />}
            actions={relation === 'none' && <AddButton person={person} />}
            below={relation === 'incoming' && <RequestAnswers person={person} />}
            indicator="ellipsis-h"
            onPress={() => onPress(person)}
        />
    );
}
