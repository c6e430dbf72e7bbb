import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function SettingsProfile(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Settings/Profile</Text>
        </ScrollScreen>
    );
}
