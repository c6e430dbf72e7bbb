import {limits, type DeckPreview} from '@noshnod/contract';
import {useState, type ReactElement} from 'react';
import Button from '../../../components/Button';
import TextField from '../../../components/forms/TextField';
import {commonOrChosen, cuisineChoices, searchCuisines} from '../../../entities/setup/cuisineChoices';
import {FILTER_TITLES} from '../../../entities/setup/filters';
import {useSetupField} from '../../../hooks/setup/useSetupField';
import Chips from './Chips';
import FilterGroup from './FilterGroup';

interface Props {
    inRange: DeckPreview['cuisines'] | undefined;
}

export default function CuisineFilter({inRange = []}: Props): ReactElement {
    const {value, onChange} = useSetupField('cuisines');
    const [isShowingAll, setIsShowingAll] = useState(false);
    const [text, setText] = useState('');
    const all = cuisineChoices(inRange, value);
    const common = commonOrChosen(all, value);
    const found = text.trim() ? searchCuisines(all, text.trim()) : all;
    const toggleAll = (): void => {
        setIsShowingAll(!isShowingAll);
        setText('');
    };
    if (all.length === 0) {
        return <FilterGroup title={FILTER_TITLES.cuisines} hint="Choose an area with places to see their cuisines." />;
    }
    return (
        <FilterGroup
            title={isShowingAll ? undefined : FILTER_TITLES.cuisines}
            hint={value.length > 0 ? 'Places that list no cuisine stay in, at the end of the deck.' : undefined}>
            {isShowingAll && (
                <TextField
                    label="Search cuisines"
                    value={text}
                    onChangeText={setText}
                    hint={found.length === 0 ? 'None in range. Check the spelling, or widen the radius.' : undefined}
                    autoCorrect={false}
                />
            )}
            <Chips
                choices={isShowingAll ? found : common}
                value={value}
                onChange={chosen => onChange(chosen.slice(0, limits.cuisinesPerFilter))}>
                {(isShowingAll || all.length > common.length) && (
                    <Button
                        compact
                        variant="plain"
                        icon={isShowingAll ? 'chevron-up' : 'search'}
                        title={isShowingAll ? 'Show fewer' : `All ${all.length} cuisines`}
                        onPress={toggleAll}
                    />
                )}
            </Chips>
        </FilterGroup>
    );
}
