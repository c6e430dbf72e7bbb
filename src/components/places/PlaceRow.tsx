import type {ComponentProps, ReactElement} from 'react';
import {summarizePlace, type ListedPlace} from '../../entities/places/placeWords';
import {useUnits} from '../../hooks/account/useMe';
import ListRow from '../ListRow';
import CuisineArt from './CuisineArt';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'icon' | 'leading'> {
    place: ListedPlace;
    /** A line of its own, under the place's facts. */
    remark?: string | null;
}

export default function PlaceRow({place, remark, ...row}: Props): ReactElement {
    const summary = summarizePlace(place, useUnits());
    return (
        <ListRow
            title={place.name}
            subtitle={remark ? `${summary}\n${remark}` : summary}
            leading={<CuisineArt place={place} size={56} />}
            {...row}
        />
    );
}
