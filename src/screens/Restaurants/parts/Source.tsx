import type {Restaurant} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import HintBox from '../../../components/HintBox';
import {useHandOff} from '../../../hooks/useHandOff';

interface Props {
    place: Restaurant;
}

export default function Source({place}: Props): ReactElement {
    const {openLink} = useHandOff();
    return place.isSample ? (
        <HintBox message="This is a sample place, invented for trying Noshnod. Its address, hours and contacts aren't real." />
    ) : (
        <Button
            compact
            variant="plain"
            title="Map data © OpenStreetMap contributors"
            onPress={() => openLink('https://www.openstreetmap.org/copyright')}
        />
    );
}
