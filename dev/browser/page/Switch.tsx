import type {ReactElement} from 'react';
import Icon from '../Icon';

type Props = {icon: string; label: string; isOn: boolean; onChange(isOn: boolean): void};

export default function Switch({icon, label, isOn, onChange}: Props): ReactElement {
    return (
        <label className="setting">
            <Icon name={icon} />
            {label}
            <input type="checkbox" role="switch" checked={isOn} onChange={event => onChange(event.target.checked)} />
        </label>
    );
}
