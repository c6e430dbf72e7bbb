import {createTheme} from '@rneui/themed';
import type {TextStyle} from 'react-native';
import type {BarColors} from '../definitions/Navigator';

// Each text color keeps a contrast of 4.5 on `background`, `surface`, `sunken` and its own soft tint.
const light = {
    background: '#FFFBF7',
    surface: '#FFFFFF',
    sunken: '#F9F1E9',
    divider: '#EADDD1',
    outline: '#9C8878',
    text: '#2B1D16',
    muted: '#6F5D52',
    primary: '#C2410C',
    primarySoft: '#FFF0E6',
    /** Green is kept for Like and matches. */
    like: '#14753A',
    likeSoft: '#E6F5EB',
    error: '#B91C1C',
    errorSoft: '#FDECEC',
    /** Text on `primary`, `like` and `error`. */
    onFill: '#FFFFFF',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
    background: '#1A1310',
    surface: '#261C17',
    sunken: '#312520',
    divider: '#3D2F28',
    outline: '#857266',
    text: '#FBF1EA',
    muted: '#BBA99D',
    primary: '#FB8A4C',
    primarySoft: '#3E2314',
    like: '#5BD68A',
    likeSoft: '#16301F',
    error: '#FF8F87',
    errorSoft: '#3C1B19',
    onFill: '#1A1310',
};

/** A soft fill, and the ink that goes on it. */
export const tones = {
    neutral: {ink: 'muted', fill: 'sunken'},
    primary: {ink: 'primary', fill: 'primarySoft'},
    like: {ink: 'like', fill: 'likeSoft'},
    error: {ink: 'error', fill: 'errorSoft'},
} as const;
export type Tone = keyof typeof tones;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const radii = {control: 12, box: 16, card: 24, round: 999} as const;
export const TOUCH_TARGET = 44;
export const RAISED_SHADOW = '0 6px 20px rgba(43, 29, 22, 0.16)';

export const typography = {
    display: {fontSize: 30, lineHeight: 36, fontWeight: '800'},
    code: {fontSize: 28, fontWeight: '700', letterSpacing: 4},
    title: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
    heading: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
    body: {fontSize: 16, lineHeight: 22},
    label: {fontSize: 14, lineHeight: 19, fontWeight: '600'},
    caption: {fontSize: 14, lineHeight: 19},
    tiny: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
} satisfies Record<string, TextStyle>;

// Created once: ThemeProvider renders forever when it is handed a new theme each time.
export const themes = {
    light: createTheme({mode: 'light', lightColors: light}),
    dark: createTheme({mode: 'dark', darkColors: dark}),
};

export function barColors(scheme: BarColors['scheme']): BarColors {
    const {background, text, muted, primary, onFill, divider} = scheme === 'dark' ? dark : light;
    return {scheme, background, text, muted, accent: primary, onAccent: onFill, border: divider};
}
