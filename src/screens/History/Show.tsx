import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function HistoryShow(): ReactElement {
    return (
        <ScrollScreen>
            <Text>History/Show</Text>
        </ScrollScreen>
    );
}
