import {createContext, useContext} from 'react';
import type {Device} from '../definitions/Device';
import type AccountScope from '../services/account/AccountScope';
import type {App} from '../services/createApp';

interface ScreenSurroundings {
    app: App;
    screenId: string;
    /** The account that was signed in when the screen opened. A screen never outlives it by more than a moment. */
    scope: AccountScope | undefined;
}

export const ScreenContext = createContext<ScreenSurroundings | null>(null);

export function useScreenContext(): ScreenSurroundings {
    const surroundings = useContext(ScreenContext);
    if (!surroundings) {
        throw new Error('This component must be inside a ScreenHost.');
    }
    return surroundings;
}

export function useApp(): App {
    return useScreenContext().app;
}

export function useDevice(): Device {
    return useApp().device;
}

export function useAccountScope(): AccountScope {
    const {scope} = useScreenContext();
    if (!scope) {
        throw new Error('This screen needs a signed-in account.');
    }
    return scope;
}
