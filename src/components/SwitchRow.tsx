import {Switch} from '@rneui/themed';
import type {ReactElement} from 'react';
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
    return <ListRow {...row} actions={<Switch aria-label={row.title} value={value} onValueChange={onChange} />} />;
}
