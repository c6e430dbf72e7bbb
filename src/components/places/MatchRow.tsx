import type {Restaurant} from '@noshnod/contract';
import {memo, type ComponentProps, type ReactElement} from 'react';
import PlaceRow from './PlaceRow';

interface Props extends Pick<ComponentProps<typeof PlaceRow>, 'remark' | 'below'> {
    place: Restaurant;
    onOpen(place: Restaurant): void;
    onChoose?(place: Restaurant): void;
}

// Others' swipes change the list many times a second, but few of its rows each time.
export default memo(function MatchRow({place, onOpen, onChoose, ...row}: Props): ReactElement {
    const goHere = onChoose && {title: 'Go here', label: `Go here: ${place.name}`, onPress: () => onChoose(place)};
    return <PlaceRow place={place} onPress={() => onOpen(place)} button={goHere} {...row} />;
});
