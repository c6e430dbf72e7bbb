import {useLayoutEffect, type ReactElement} from 'react';
import {useStore} from 'zustand';
import Logo from '../../../assets/svg/logo.svg';
import NavigatorView from '../navigator/NavigatorView';
import type BrowserPhone from './BrowserPhone';
import './phone.css';
import {sheets} from './sheets';
import SheetView from './SheetView';
import StatusBar from './StatusBar';

type Props = {phone: BrowserPhone};

export default function PhoneView({phone}: Props): ReactElement {
    const {appState, airplaneMode, largeText} = useStore(phone.system);
    const colors = useStore(phone.navigator.bars, bars => bars.colors);
    const sheet = useStore(sheets, queue => queue[0]);
    const isInFront = appState === 'foreground';

    useLayoutEffect(() => {
        for (const [name, value] of Object.entries(colors ?? {})) {
            document.documentElement.style.setProperty(`--${name}`, value);
        }
    }, [colors]);

    // Selecting these with :has() would have Chromium restyle the whole page at every swipe.
    useLayoutEffect(() => {
        document.body.classList.toggle('large-text', largeText);
        document.body.classList.toggle('on-launcher', !isInFront);
    }, [largeText, isInFront]);

    return (
        <div className="phone">
            <StatusBar airplaneMode={airplaneMode} />
            <div className="app" inert={!isInFront}>
                <NavigatorView navigator={phone.navigator} />
            </div>
            {!isInFront && (
                <button className="launcher" aria-label="Open Noshnod" onClick={() => phone.openApp()}>
                    <Logo width={62} height={62} aria-hidden />
                    Noshnod
                </button>
            )}
            <div className="home-bar" />
            {isInFront && sheet && <SheetView sheet={sheet} />}
        </div>
    );
}
