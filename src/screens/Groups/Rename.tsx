import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function GroupsRename(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Groups/Rename</Text>
        </ScrollScreen>
    );
}
