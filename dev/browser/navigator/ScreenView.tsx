import {useMemo, type ReactElement} from 'react';
import {useStore} from 'zustand';
import type BrowserNavigator from './BrowserNavigator';
import type {OpenScreen, Stack} from './layout';
import TopBarView from './TopBarView';

type Props = {navigator: BrowserNavigator; stack: Stack; screen: OpenScreen};

export default function ScreenView({navigator, stack, screen}: Props): ReactElement {
    const isCovered = useStore(navigator.visible, visible => visible !== screen);
    // On a phone each screen is a React root of its own, which navigation never renders again.
    const content = useMemo(() => <screen.Component screenId={screen.screenId} params={screen.params} />, [screen]);

    return (
        <div
            className="screen"
            data-pushed={stack.screens[0] !== screen}
            data-modal={stack.isModal}
            inert={isCovered}
            aria-hidden={isCovered}>
            {screen.title !== undefined && <TopBarView navigator={navigator} stack={stack} screen={screen} />}
            <main>{content}</main>
        </div>
    );
}
