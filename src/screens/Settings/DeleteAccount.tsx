import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function SettingsDeleteAccount(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Settings/DeleteAccount</Text>
        </ScrollScreen>
    );
}
