import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function FriendsList(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Friends/List</Text>
        </ScrollScreen>
    );
}
