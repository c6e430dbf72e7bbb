import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function SettingsAbout(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Settings/About</Text>
        </ScrollScreen>
    );
}
