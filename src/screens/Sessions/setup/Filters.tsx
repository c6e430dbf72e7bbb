import {filterNameSchema, type DeckPreview} from '@noshnod/contract';
import {useState, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import Button from '../../../components/Button';
import DisclosureRow from '../../../components/DisclosureRow';
import Inset from '../../../components/Inset';
import {describeFilters, NO_FILTERS} from '../../../entities/setup/filters';
import type {SetupDraft} from '../../../entities/setup/SetupDraft';
import {useUnits} from '../../../hooks/useMe';
import FilterFields from './FilterFields';

interface Props {
    draft: SetupDraft;
    preview: DeckPreview | undefined;
}

/** The filters, folded into one row that sums them up. */
export default function Filters({draft, preview}: Props): ReactElement {
    const {setValue} = useFormContext<SetupDraft>();
    const [isOpen, setIsOpen] = useState(false);
    const summary = describeFilters(draft, useUnits(), preview?.timeZone);
    const clear = (): void => filterNameSchema.options.forEach(name => setValue(name, NO_FILTERS[name]));
    return (
        <>
            <DisclosureRow
                icon="sliders-h"
                title="Filters"
                subtitle={summary.join(' · ') || 'Cuisine, diet, price, hours and more'}
                valueLabel={summary.length > 0 ? `${summary.length} on` : undefined}
                isOpen={isOpen}
                onToggle={() => setIsOpen(!isOpen)}
            />
            {isOpen && <FilterFields preview={preview} />}
            {isOpen && summary.length > 0 && (
                <Inset>
                    <Button compact variant="soft" title="Clear filters" onPress={clear} />
                </Inset>
            )}
        </>
    );
}
