import type {ReactElement} from 'react';
import type {ScreenParams} from '../../definitions/Screens';
import FriendPicker from './parts/FriendPicker';
import WithGroup from './parts/WithGroup';

type Props = ScreenParams['Groups/AddFriends'];

export default function GroupsAddFriends({groupId}: Props): ReactElement {
    return <WithGroup groupId={groupId}>{group => <FriendPicker group={group} />}</WithGroup>;
}
