import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function PeopleReport(): ReactElement {
    return (
        <ScrollScreen>
            <Text>People/Report</Text>
        </ScrollScreen>
    );
}
