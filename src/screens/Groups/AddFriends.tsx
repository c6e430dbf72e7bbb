import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function GroupsAddFriends(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Groups/AddFriends</Text>
        </ScrollScreen>
    );
}
