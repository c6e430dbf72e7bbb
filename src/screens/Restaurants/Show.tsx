import type {ReactElement} from 'react';
import Inset from '../../components/Inset';
import SectionTitle from '../../components/SectionTitle';
import ScrollScreen from '../../components/shell/ScrollScreen';
import Text from '../../components/Text';
import type {ScreenParams} from '../../definitions/Screens';
import Header from './parts/Header';
import Hours from './parts/Hours';
import OwnRating from './parts/OwnRating';
import SessionHeader from './parts/SessionHeader';
import Source from './parts/Source';

type Props = ScreenParams['Restaurants/Show'];

export default function RestaurantsShow({restaurant, sessionId, canRate}: Props): ReactElement {
    return (
        <ScrollScreen>
            {sessionId ? <SessionHeader place={restaurant} sessionId={sessionId} /> : <Header place={restaurant} />}
            <SectionTitle>Address</SectionTitle>
            <Inset>
                <Text selectable>{restaurant.address ?? '—'}</Text>
            </Inset>
            <SectionTitle>Hours</SectionTitle>
            <Hours place={restaurant} />
            <SectionTitle>Your rating</SectionTitle>
            <OwnRating place={restaurant} canRate={canRate} />
            <Inset>
                <Source place={restaurant} />
            </Inset>
        </ScrollScreen>
    );
}
