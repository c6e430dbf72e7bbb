import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function SettingsPassword(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Settings/Password</Text>
        </ScrollScreen>
    );
}
