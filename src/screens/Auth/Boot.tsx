import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function AuthBoot(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Auth/Boot</Text>
        </ScrollScreen>
    );
}
