import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function AuthIntroduce(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Auth/Introduce</Text>
        </ScrollScreen>
    );
}
