import type {DeckPreview} from '@noshnod/contract';
import type {ReactElement} from 'react';
import PickerRow from '../../../components/forms/PickerRow';
import SwitchRow from '../../../components/forms/SwitchRow';
import {choicesOf} from '../../../entities/Choice';
import {DIET_NAMES, formatPrice} from '../../../entities/places/placeWords';
import {maxDistanceChoices} from '../../../entities/setup/distances';
import {FILTER_TITLES, formatMinRating, warnOfUnknown} from '../../../entities/setup/filters';
import {useUnits} from '../../../hooks/account/useMe';
import {useSetupField} from '../../../hooks/setup/useSetupField';
import Chips from './Chips';
import CuisineFilter from './CuisineFilter';
import FilterGroup from './FilterGroup';
import HoursFilter from './HoursFilter';

interface Props {
    preview: DeckPreview | undefined;
}

const DIETS = choicesOf(DIET_NAMES);
const PRICES = [1, 2, 3, 4].map(level => ({value: level, label: formatPrice(level)}));
const RATINGS = [null, 1, 2, 3, 3.5, 4, 4.5, 5].map(value => ({value, label: value ? formatMinRating(value) : 'Any'}));

export default function FilterFields({preview}: Props): ReactElement {
    const units = useUnits();
    const radiusKm = useSetupField('radiusKm').value;
    const diets = useSetupField('diets');
    const priceLevels = useSetupField('priceLevels');
    const maxDistance = useSetupField('maxDistanceKm');
    const minRating = useSetupField('minRating');
    const somewhereNew = useSetupField('somewhereNew');
    return (
        <>
            <CuisineFilter inRange={preview?.cuisines} />
            <FilterGroup title={FILTER_TITLES.diets} hint={warnOfUnknown(preview?.inRange, 'withDiet')}>
                <Chips choices={DIETS} {...diets} />
            </FilterGroup>
            <FilterGroup title={FILTER_TITLES.priceLevels} hint={warnOfUnknown(preview?.inRange, 'priced')}>
                <Chips choices={PRICES} {...priceLevels} />
            </FilterGroup>
            <HoursFilter zone={preview?.timeZone} />
            <PickerRow
                icon="walking"
                title={FILTER_TITLES.maxDistanceKm}
                choices={maxDistanceChoices(maxDistance.value, radiusKm, units)}
                {...maxDistance}
            />
            <PickerRow
                icon="star"
                title={FILTER_TITLES.minRating}
                subtitle={warnOfUnknown(preview?.inRange, 'rated')}
                choices={RATINGS}
                {...minRating}
            />
            <SwitchRow
                icon="compass"
                title={FILTER_TITLES.somewhereNew}
                subtitle="Skips the group's picks of the last 30 days."
                {...somewhereNew}
            />
        </>
    );
}
