import {Switch} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useColors} from '../../hooks/useColors';
import type {IconName} from '../Icon';
import ListRow from '../ListRow';

interface Props {
    title: string;
    subtitle?: string;
    icon?: IconName;
    value: boolean;
    onChange(value: boolean): void;
}

// By its name, @rneui would look white up in the dark theme, where it is black.
const THUMB = '#FFFFFF';

export default function SwitchRow({value, onChange, ...row}: Props): ReactElement {
    const {outline, primary} = useColors();
    const control = (
        <Switch
            // A phone's Switch ignores aria-label.
            accessibilityLabel={row.title}
            value={value}
            onValueChange={onChange}
            // Only the track tells the state. @rneui would tint the thumb, even when the switch is off.
            color={THUMB}
            thumbColor={THUMB}
            trackColor={{false: outline, true: primary}}
        />
    );
    return <ListRow {...row} actions={control} />;
}
