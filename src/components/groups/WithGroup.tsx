import type {Group} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {useGroup} from '../../hooks/groups/useGroups';
import {useNavigation} from '../../hooks/useNavigation';
import Button from '../Button';
import EmptyState from '../EmptyState';
import QueryView from '../QueryView';
import ScrollScreen from '../shell/ScrollScreen';

interface Props {
    groupId: string;
    children(group: Group): ReactElement;
}

/** Shows a group's screen for as long as the user is a member. Until and after that, it is the screen itself. */
export default function WithGroup({groupId, children}: Props): ReactElement {
    const navigation = useNavigation();
    const group = useGroup(groupId);
    if (group.data) {
        return children(group.data);
    }
    return (
        <ScrollScreen>
            <QueryView query={group}>
                {() => (
                    <EmptyState
                        icon="door-open"
                        title="You're no longer in this group"
                        message="To come back, ask its owner for an invitation.">
                        <Button title="Go to Home" onPress={() => navigation.openInTab('Home', [])} />
                    </EmptyState>
                )}
            </QueryView>
        </ScrollScreen>
    );
}
