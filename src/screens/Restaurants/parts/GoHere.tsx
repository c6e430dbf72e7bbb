import type {Restaurant} from '@noshnod/contract';
import type {ReactElement} from 'react';
import ListRow from '../../../components/ListRow';
import type {SessionView} from '../../../entities/session/SessionView';
import {describeSupport} from '../../../entities/session/sessionWords';
import {useDecide} from '../../../hooks/session/useDecide';

interface Props {
    view: SessionView;
    place: Restaurant;
}

export default function GoHere({view, place}: Props): ReactElement {
    const {choose, isPending} = useDecide(view);
    return (
        <ListRow
            icon="heart"
            title={describeSupport(view, place)}
            button={{title: 'Go here', loading: isPending, onPress: () => choose(place)}}
        />
    );
}
