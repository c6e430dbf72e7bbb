import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function HomeShow(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Home/Show</Text>
        </ScrollScreen>
    );
}
