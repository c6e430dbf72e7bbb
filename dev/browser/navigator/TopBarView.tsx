import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import Icon from '../Icon';
import type BrowserNavigator from './BrowserNavigator';
import type {OpenScreen, Stack} from './layout';

type Props = {navigator: BrowserNavigator; stack: Stack; screen: OpenScreen};

export default function TopBarView({navigator, stack, screen}: Props): ReactElement {
    const {screenId} = screen;
    const {
        title = screen.title,
        cancelLabel = 'Cancel',
        button,
    } = useStore(navigator.bars, bars => bars.topBars[screenId]) ?? {};
    const isFirst = stack.screens[0] === screen;

    return (
        <header className="top-bar">
            <div>
                {!isFirst && (
                    <button aria-label="Back" onClick={() => navigator.close(screenId)}>
                        <Icon name="chevron-left" />
                    </button>
                )}
                {isFirst && stack.isModal && (
                    <button onClick={() => navigator.pressCancel(screenId)}>{cancelLabel}</button>
                )}
            </div>
            {title && <h1>{title}</h1>}
            <div>
                {button && (
                    <button aria-label={button.label} onClick={() => navigator.pressTopBarButton(screenId)}>
                        {button.icon ? <Icon name={button.icon} /> : button.label}
                    </button>
                )}
            </div>
        </header>
    );
}
