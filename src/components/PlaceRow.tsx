import type {ComponentProps, ReactElement} from 'react';
import {summarizePlace, type ListedPlace} from '../entities/placeWords';
import {useUnits} from '../hooks/useMe';
import CuisineArt from './CuisineArt';
import ListRow from './ListRow';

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
