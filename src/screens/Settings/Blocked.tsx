import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function SettingsBlocked(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Settings/Blocked</Text>
        </ScrollScreen>
    );
}
