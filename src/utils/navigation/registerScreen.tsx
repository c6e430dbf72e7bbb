import {type ReactElement, useEffect} from 'react';
import {Navigation, type Options} from 'react-native-navigation';
import type {ScreenRegistration} from '../../definitions/Navigator';

type Props = {componentId: string; params: object};

/** `onClosed` hears of every way that a screen can go, the system's own gestures included. */
export function registerScreen({name, title, load}: ScreenRegistration, onClosed: (screenId: string) => void): void {
    Navigation.registerComponent(name, () => {
        const Host = load();

        function RegisteredScreen({componentId, params}: Props): ReactElement {
            useEffect(() => () => onClosed(componentId), [componentId]);
            return <Host screenId={componentId} params={params} />;
        }
        RegisteredScreen.options = {topBar: {visible: title !== undefined, title: {text: title}}} satisfies Options;

        return RegisteredScreen;
    });
}
