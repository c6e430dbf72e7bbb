import {useTheme} from '@rneui/themed';
import type {Palette} from '../styles/theme';

export function useColors(): Palette {
    return useTheme().theme.colors;
}
