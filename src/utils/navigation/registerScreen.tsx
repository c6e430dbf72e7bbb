import {type ReactElement, useEffect} from 'react';
import {Navigation, type Options} from 'react-native-navigation';
import type {ScreenRegistration} from '../../definitions/Navigator';

type Props = {componentId: string; params: object};

/** `onClosed` also hears of screens that go without an event, as when iOS's back menu skips several. */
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
