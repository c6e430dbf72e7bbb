import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import Icon from '../Icon';
import {locationPresets, type LocationPreset, type System} from '../phone/system';

type Props = {system: System};

const LABELS: Record<LocationPreset, string> = {
    undetermined: 'Not asked',
    granted: 'Allowed',
    denied: 'Denied',
    noFix: 'No fix',
};

export default function LocationChoice({system}: Props): ReactElement {
    const preset = useStore(system, state => (state.position ? state.locationPermission : 'noFix'));

    return (
        <label className="setting">
            <Icon name="location-arrow" />
            Location
            <select
                value={preset}
                onChange={event => system.setState(locationPresets[event.target.value as LocationPreset])}>
                {Object.entries(LABELS).map(([value, label]) => (
                    <option key={value} value={value}>
                        {label}
                    </option>
                ))}
            </select>
        </label>
    );
}
