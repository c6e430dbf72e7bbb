import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function HistoryGroup(): ReactElement {
    return (
        <ScrollScreen>
            <Text>History/Group</Text>
        </ScrollScreen>
    );
}
