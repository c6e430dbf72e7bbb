import glyphs from '@react-native-vector-icons/fontawesome5/glyphmaps/FontAwesome5_solid.json';
import type {ReactElement} from 'react';
import './icons.css';

type Props = {name: string};

export default function Icon({name}: Props): ReactElement {
    return <span className="icon" aria-hidden data-glyph={String.fromCodePoint(glyphs[name as keyof typeof glyphs])} />;
}
