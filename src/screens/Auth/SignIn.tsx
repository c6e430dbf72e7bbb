import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function AuthSignIn(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Auth/SignIn</Text>
        </ScrollScreen>
    );
}
