import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function SessionsDecision(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Sessions/Decision</Text>
        </ScrollScreen>
    );
}
