import {AppState} from 'react-native';
import {createStore} from 'zustand/vanilla';
import type {Observed} from '../definitions/Observed';

/** An app under a system prompt is `inactive` on iOS, and still on the screen. */
export function watchForeground(): Observed<boolean> {
    const isForeground = createStore(() => AppState.currentState !== 'background');
    AppState.addEventListener('change', state => isForeground.setState(state !== 'background'));
    return isForeground;
}
