import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function GroupsShow(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Groups/Show</Text>
        </ScrollScreen>
    );
}
