import type {RouteReply} from '@noshnod/contract';
import type {ReactElement} from 'react';
import PlaceRow from '../../../components/places/PlaceRow';
import {useApiAction} from '../../../hooks/useApi';
import {useApp} from '../../../hooks/useScreenContext';

interface Props {
    place: RouteReply<'listHidden'>['restaurants'][number];
}

export default function HiddenRow({place}: Props): ReactElement {
    const {toasts} = useApp();
    const restoring = useApiAction('restoreHidden', `Couldn't restore ${place.name}`, {
        onSuccess: () =>
            toasts.show({tone: 'info', topic: 'restored', title: `${place.name} can show up in your next session`}),
    });
    const street = place.address?.split(',')[0];
    return (
        <PlaceRow
            place={place}
            remark={street}
            button={{
                title: 'Restore',
                label: `Restore ${place.name}`,
                loading: restoring.isPending,
                onPress: () => restoring.mutate({restaurantId: place.id}),
            }}
        />
    );
}
