import type {Area, DeckPreview} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import Button from '../../../components/Button';
import HintBox from '../../../components/HintBox';
import {FILTER_TITLES, NO_FILTERS} from '../../../entities/setup/filters';
import type {SetupDraft} from '../../../entities/setup/SetupDraft';

interface Props {
    preview: DeckPreview;
}

/** Why Start would deal no cards, and one tap to mend it. */
export default function EmptyDeckHint({preview}: Props): ReactElement {
    const {setValue} = useFormContext<SetupDraft>();
    const [blamed] = preview.blamedFilters;
    const nearest = preview.coverageGap?.nearestArea;
    const moveTo = (area: Area): void => {
        setValue('areaKind', 'text');
        setValue('area', area);
    };
    return blamed ? (
        <HintBox icon="filter" message={`The “${FILTER_TITLES[blamed]}” filter leaves no places.`}>
            <Button
                compact
                variant="plain"
                title="Clear this filter"
                onPress={() => setValue(blamed, NO_FILTERS[blamed])}
            />
        </HintBox>
    ) : (
        <HintBox icon="map-marked-alt" message="Noshnod doesn't cover this area yet. Widen the radius, or try another.">
            {nearest && (
                <Button compact variant="plain" title={`Try ${nearest.label}`} onPress={() => moveTo(nearest)} />
            )}
        </HintBox>
    );
}
