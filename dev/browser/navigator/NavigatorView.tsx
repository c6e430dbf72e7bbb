import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type BrowserNavigator from './BrowserNavigator';
import {frontStack} from './layout';
import './navigator.css';
import ScreenView from './ScreenView';
import TabBar from './TabBar';

type Props = {navigator: BrowserNavigator};

export default function NavigatorView({navigator}: Props): ReactElement {
    const layout = useStore(navigator.layout);
    const front = frontStack(layout);

    return (
        <>
            <div className="screens">
                {layout.stacks.flatMap(stack =>
                    stack.screens.map(screen => (
                        <ScreenView key={screen.screenId} navigator={navigator} stack={stack} screen={screen} />
                    )),
                )}
            </div>
            {front?.tab && front.screens.length === 1 && <TabBar navigator={navigator} />}
        </>
    );
}
