import '@rneui/themed';
import type {Palette} from '../styles/theme';

declare module '@rneui/themed' {
    export interface Colors extends Palette {}
}
