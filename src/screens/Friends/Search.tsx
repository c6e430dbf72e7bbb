import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function FriendsSearch(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Friends/Search</Text>
        </ScrollScreen>
    );
}
