import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import Icon from '../Icon';
import type BrowserPhone from '../phone/BrowserPhone';
import LocationChoice from './LocationChoice';
import Switch from './Switch';

type Props = {phone: BrowserPhone};

const SETTINGS = [
    {name: 'airplaneMode', icon: 'plane', label: 'Airplane mode'},
    {name: 'dark', icon: 'moon', label: 'Dark mode'},
    {name: 'largeText', icon: 'font', label: 'Large text'},
    {name: 'diskFull', icon: 'hdd', label: 'Full disk'},
] as const;

export default function Switches({phone}: Props): ReactElement {
    const state = useStore(phone.system);

    return (
        <>
            <div className="card">
                {SETTINGS.map(({name, ...look}) => (
                    <Switch
                        key={name}
                        {...look}
                        isOn={state[name]}
                        onChange={isOn => phone.system.setState({[name]: isOn})}
                    />
                ))}
                <Switch
                    icon="layer-group"
                    label="In background"
                    isOn={state.appState !== 'foreground'}
                    onChange={isOn => (isOn ? phone.leaveApp() : phone.openApp())}
                />
                <LocationChoice system={phone.system} />
            </div>
            <div className="buttons">
                <button onClick={() => phone.restartApp()}>
                    <Icon name="redo" /> Restart app
                </button>
                <button onClick={() => phone.quitApp()}>
                    <Icon name="power-off" /> Quit app
                </button>
            </div>
        </>
    );
}
