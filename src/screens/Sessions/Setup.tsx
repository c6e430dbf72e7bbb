import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function SessionsSetup(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Sessions/Setup</Text>
        </ScrollScreen>
    );
}
