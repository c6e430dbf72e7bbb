import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function SessionsShow(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Sessions/Show</Text>
        </ScrollScreen>
    );
}
