import type {Restaurant} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {placeLinks} from '../../entities/places/placeLinks';
import {useHandOff} from '../../hooks/useHandOff';
import {useDevice} from '../../hooks/useScreenContext';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

const LINK_BUTTONS = {
    directions: {title: 'Directions', icon: 'directions', variant: 'filled'},
    call: {title: 'Call', icon: 'phone-alt', variant: 'soft'},
    website: {title: 'Website', icon: 'globe', variant: 'soft'},
    menu: {title: 'Menu', icon: 'book-open', variant: 'soft'},
} as const;

interface Props {
    place: Restaurant;
    /** Each gets a button only if the place has its data. */
    offered: (keyof typeof LINK_BUTTONS)[];
    /** One more button. */
    children?: ReactElement;
}

export default function PlaceButtons({place, offered, children}: Props): ReactElement {
    const {openLink} = useHandOff();
    const links = placeLinks(place, useDevice().info.platform);
    return (
        <ButtonRow>
            {offered.map(name => {
                const url = links[name];
                return url ? <Button key={name} {...LINK_BUTTONS[name]} onPress={() => openLink(url)} /> : null;
            })}
            {children}
        </ButtonRow>
    );
}
