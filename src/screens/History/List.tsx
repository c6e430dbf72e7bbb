import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function HistoryList(): ReactElement {
    return (
        <ScrollScreen>
            <Text>History/List</Text>
        </ScrollScreen>
    );
}
