import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function SettingsHidden(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Settings/Hidden</Text>
        </ScrollScreen>
    );
}
