import {Switch} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useColors} from '../hooks/useColors';
import type {IconName} from './Icon';
import ListRow from './ListRow';

interface Props {
    title: string;
    subtitle?: string;
    icon?: IconName;
    value: boolean;
    onChange(value: boolean): void;
}

export default function SwitchRow({value, onChange, ...row}: Props): ReactElement {
    const {outline, primary} = useColors();
    const control = (
        <Switch
            aria-label={row.title}
            value={value}
            onValueChange={onChange}
            // Only the track tells the state. @rneui would tint the thumb, even when the switch is off.
            color="white"
            thumbColor="white"
            trackColor={{false: outline, true: primary}}
        />
    );
    return <ListRow {...row} actions={control} />;
}
