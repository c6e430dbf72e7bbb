import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function SessionsPeople(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Sessions/People</Text>
        </ScrollScreen>
    );
}
