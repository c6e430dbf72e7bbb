import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function GroupsJoin(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Groups/Join</Text>
        </ScrollScreen>
    );
}
