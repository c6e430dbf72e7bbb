import type {Restaurant} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Inset from '../../../components/Inset';
import StarRating from '../../../components/places/StarRating';
import Text from '../../../components/Text';
import {useOwnRating} from '../../../hooks/places/useOwnRating';

interface Props {
    place: Restaurant;
    canRate?: boolean;
}

export default function OwnRating({place, canRate}: Props): ReactElement {
    const {stars, rate} = useOwnRating(place.id);
    return (
        <Inset>
            <StarRating stars={stars} label={`Your rating of ${place.name}`} onChange={canRate ? rate : undefined} />
            {!canRate && !stars && (
                <Text variant="caption" color="muted">
                    You can rate a match once its session has ended.
                </Text>
            )}
        </Inset>
    );
}
