import type {Units} from '@noshnod/contract';
import type {ReactElement} from 'react';
import PickerRow from '../../../components/forms/PickerRow';
import {choicesOf} from '../../../entities/Choice';
import {unitsOfLocale} from '../../../entities/units';
import {usePreference} from '../../../hooks/account/usePreference';
import {useDevice} from '../../../hooks/useScreenContext';

const UNITS = choicesOf<Units>({km: 'Kilometers', mi: 'Miles'});

export default function UnitsRow(): ReactElement {
    const [units, setUnits] = usePreference('units');
    const automatic = {value: null, label: `Automatic (${unitsOfLocale(useDevice().locale)})`};
    return <PickerRow icon="ruler" title="Units" choices={[automatic, ...UNITS]} value={units} onChange={setUnits} />;
}
