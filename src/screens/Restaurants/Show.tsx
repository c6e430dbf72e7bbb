import type {ReactElement} from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import Text from '../../components/Text';

// UNBUILT
export default function RestaurantsShow(): ReactElement {
    return (
        <ScrollScreen>
            <Text>Restaurants/Show</Text>
        </ScrollScreen>
    );
}
