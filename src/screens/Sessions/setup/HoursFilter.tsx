import {useMemo, type ReactElement} from 'react';
import PickerRow from '../../../components/forms/PickerRow';
import Segments from '../../../components/forms/Segments';
import {choicesOf} from '../../../entities/Choice';
import {FILTER_TITLES} from '../../../entities/setup/filters';
import {nameOfOtherZone, openAtChoices, suggestOpenAt} from '../../../entities/setup/openAt';
import {useSetupField} from '../../../hooks/setup/useSetupField';
import {useNow} from '../../../hooks/useNow';
import FilterGroup from './FilterGroup';

interface Props {
    /** The area's time zone, once there is an area. */
    zone: string | undefined;
}

type Hours = 'any' | 'now' | 'at';

const HOURS = choicesOf<Hours>({any: 'Any time', now: FILTER_TITLES.openNow, at: FILTER_TITLES.openAt});

export default function HoursFilter({zone = 'system'}: Props): ReactElement {
    const now = useNow();
    const mealType = useSetupField('mealType').value;
    const openNow = useSetupField('openNow');
    const openAt = useSetupField('openAt');
    const times = useMemo(() => openAt.value && openAtChoices(openAt.value, now, zone), [openAt.value, now, zone]);
    const otherZone = nameOfOtherZone(zone, now);
    const withoutTime = openNow.value ? 'now' : 'any';
    const choose = (hours: Hours): void => {
        openNow.onChange(hours === 'now');
        openAt.onChange(hours === 'at' ? suggestOpenAt(mealType, now, zone) : null);
    };
    return (
        <>
            <FilterGroup title="Hours">
                <Segments label="Hours" choices={HOURS} value={times ? 'at' : withoutTime} onChange={choose} />
            </FilterGroup>
            {!!times && (
                <PickerRow
                    icon="clock"
                    title="Time"
                    subtitle={otherZone ? `In ${otherZone}` : undefined}
                    choices={times}
                    {...openAt}
                />
            )}
        </>
    );
}
