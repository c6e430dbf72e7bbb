import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import Icon from '../Icon';
import type BrowserNavigator from './BrowserNavigator';

type Props = {navigator: BrowserNavigator};

export default function TabBar({navigator}: Props): ReactElement {
    const {stacks, selectedRoot} = useStore(navigator.layout);
    const badges = useStore(navigator.bars, bars => bars.badges);
    const tabs = stacks.flatMap(({tab}) => tab ?? []);

    return (
        <nav className="tab-bar" aria-label="Tabs">
            <div role="tablist">
                {tabs.map(({name, icon}, index) => (
                    <button
                        key={name}
                        role="tab"
                        aria-selected={index === selectedRoot}
                        onClick={() => navigator.layout.setState({selectedRoot: index})}>
                        <Icon name={icon} />
                        {name}
                        {Boolean(badges[name]) && <span className="badge">{badges[name]}</span>}
                    </button>
                ))}
            </div>
        </nav>
    );
}
