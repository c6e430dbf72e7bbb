import {FontAwesome5, type FontAwesome5SolidIconName} from '@react-native-vector-icons/fontawesome5/static';
import type {ReactElement} from 'react';
import {useColors} from '../hooks/useColors';
import type {ColorName} from '../styles/theme';

export type IconName = FontAwesome5SolidIconName;

interface Props {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decoration only: screen readers skip it, so whatever holds it carries the label. */
export default function Icon({name, size = 18, color = 'muted'}: Props): ReactElement {
    return <FontAwesome5 iconStyle="solid" name={name} size={size} color={useColors()[color]} aria-hidden />;
}
