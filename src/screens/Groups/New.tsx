import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function GroupsNew(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Groups/New</Text>
        </ScrollScreen>
    );
}
