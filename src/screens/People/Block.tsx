import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function PeopleBlock(): ReactElement {
    return (
        <ScrollScreen>
            <Text>People/Block</Text>
        </ScrollScreen>
    );
}
