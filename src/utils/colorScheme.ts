import {Appearance} from 'react-native';
import {createStore} from 'zustand/vanilla';
import type {Device} from '../definitions/Device';

const readScheme = (): 'light' | 'dark' => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

export function watchColorScheme(): Device['colorScheme'] {
    const scheme = createStore(readScheme);
    Appearance.addChangeListener(() => scheme.setState(readScheme()));
    return scheme;
}
