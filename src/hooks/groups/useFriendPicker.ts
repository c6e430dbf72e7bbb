import type {Group, Person, RouteReply} from '@noshnod/contract';
import differenceBy from 'lodash/differenceBy';
import xor from 'lodash/xor';
import {useState} from 'react';
import {countOf} from '../../entities/wording';
import {useFriends} from '../people/useFriends';
import {useApiMutation, type ApiMutation, type ApiQuery} from '../useApi';
import {useNavigation} from '../useNavigation';
import {useApp} from '../useScreenContext';

interface FriendPicker {
    friendships: ApiQuery<RouteReply<'listFriends'>>;
    /** Friends outside the group. One who joins meanwhile drops out of this, and out of `picked`. */
    invitable: Person[];
    picked: Person[];
    sending: ApiMutation<'inviteFriends'>;
    toggle(friend: Person): void;
    send(): void;
}

export function useFriendPicker(group: Group): FriendPicker {
    const {toasts} = useApp();
    const navigation = useNavigation();
    const friendships = useFriends();
    const [pickedIds, setPickedIds] = useState<string[]>([]);
    const sending = useApiMutation('inviteFriends', {
        onSuccess: (_reply, {userIds}) => {
            navigation.close();
            toasts.show({tone: 'info', title: `${countOf(userIds.length, 'invitation')} sent`});
        },
    });
    const invitable = differenceBy(friendships.data?.friends, group.members, 'id');
    const picked = invitable.filter(({id}) => pickedIds.includes(id));
    return {
        friendships,
        invitable,
        picked,
        sending,
        toggle: ({id}) => setPickedIds(ids => xor(ids, [id])),
        send: () => sending.mutate({groupId: group.id, userIds: picked.map(({id}) => id)}),
    };
}
