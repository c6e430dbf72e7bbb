import type {Group} from '@noshnod/contract';
import {activeSessionOf} from '../../entities/groups/groups';
import {useMe} from '../account/useMe';
import {useMenu} from '../useMenu';
import {useNavigation} from '../useNavigation';
import {useGroupActions} from './useGroupActions';
import {useInvitation} from './useInvitation';

/** Shortcuts to what a group's own screen offers. */
export function useGroupMenu(): (group: Group) => void {
    const me = useMe();
    const {showModal} = useNavigation();
    const showMenu = useMenu();
    const invitation = useInvitation();
    const {leave} = useGroupActions();
    return group => {
        const params = {groupId: group.id};
        showMenu(group.name, [
            !activeSessionOf(group) && {label: 'Start session', onPress: () => showModal('Sessions/Setup', params)},
            {label: 'Share invitation', onPress: () => invitation.share(group)},
            group.ownerId === me.id && {label: 'Rename group', onPress: () => showModal('Groups/Rename', params)},
            {label: 'Leave group', isDestructive: true, onPress: () => leave(group)},
        ]);
    };
}
