import type {Person, Relation} from '@noshnod/contract';
import {relationTo} from '../../entities/friends';
import {useApiAction} from '../useApi';
import {useConfirm} from '../useConfirm';
import {useMenu, type MenuItem} from '../useMenu';
import {useNavigation} from '../useNavigation';
import {useApp} from '../useScreenContext';
import {useFriends} from './useFriends';

/** Shows what the user can do about someone, wherever they meet them. `lastItem` is the screen's own. */
export function usePersonMenu(): (person: Person, lastItem?: MenuItem | false) => void {
    const {toasts} = useApp();
    const {showModal} = useNavigation();
    const showMenu = useMenu();
    const confirm = useConfirm();
    const friendships = useFriends().data;
    const answer = useApiAction('answerFriendRequest', "Couldn't accept the request");
    const removal = useApiAction('removeFriend', "Couldn't remove them");
    const request = useApiAction('requestFriend', "Couldn't send the request", {
        onSuccess: ({relation}) =>
            toasts.show({tone: 'info', title: relation === 'friend' ? "You're friends now" : 'Friend request sent'}),
    });

    return (person, lastItem = false) => {
        const {id: userId, displayName} = person;
        const unfriend = async (): Promise<void> => {
            const question = {
                title: `Remove ${displayName}?`,
                message: "You'll both stay in the groups that you share.",
            };
            if (await confirm({...question, confirmLabel: 'Remove', isDestructive: true})) {
                removal.mutate({userId});
            }
        };
        const nextStep: Record<Relation, MenuItem> = {
            none: {label: 'Add friend', onPress: () => request.mutate({userId})},
            incoming: {label: 'Accept friend request', onPress: () => answer.mutate({userId, status: 'accepted'})},
            outgoing: {label: 'Withdraw friend request', onPress: () => removal.mutate({userId})},
            friend: {label: 'Remove friend', onPress: unfriend},
        };
        showMenu(displayName, [
            nextStep[friendships ? relationTo(friendships, userId) : 'none'],
            {label: 'Report', onPress: () => showModal('People/Report', {person})},
            {label: 'Block', isDestructive: true, onPress: () => showModal('People/Block', {person})},
            lastItem,
        ]);
    };
}
