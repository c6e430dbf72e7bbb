import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function SettingsShow(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Settings/Show</Text>
        </ScrollScreen>
    );
}
