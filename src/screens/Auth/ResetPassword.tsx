import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function AuthResetPassword(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Auth/ResetPassword</Text>
        </ScrollScreen>
    );
}
