import type {ReactElement} from 'react';
import WithGroup from '../../components/groups/WithGroup';
import type {ScreenParams} from '../../definitions/Screens';
import FriendPicker from './parts/FriendPicker';

type Props = ScreenParams['Groups/AddFriends'];

export default function GroupsAddFriends({groupId}: Props): ReactElement {
    return <WithGroup groupId={groupId}>{group => <FriendPicker group={group} />}</WithGroup>;
}
