import type {Group} from '@noshnod/contract';
import type {ReactElement} from 'react';
import ListRow from '../../../components/ListRow';
import {useGroupActions} from '../../../hooks/groups/useGroupActions';
import {useNavigation} from '../../../hooks/useNavigation';

interface Props {
    group: Group;
}

export default function OwnerRows({group}: Props): ReactElement {
    const {showModal} = useNavigation();
    const {regenerateCode} = useGroupActions();
    return (
        <>
            <ListRow icon="pen" title="Rename group" onPress={() => showModal('Groups/Rename', {groupId: group.id})} />
            <ListRow icon="sync-alt" title="Regenerate code" indicator={null} onPress={() => regenerateCode(group)} />
        </>
    );
}
