import {filterNameSchema, type DeckPreview} from '@noshnod/contract';
import {makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import DisclosureRow from '../../../components/DisclosureRow';
import Inset from '../../../components/Inset';
import {describeFilters, NO_FILTERS} from '../../../entities/setup/filters';
import type {SetupDraft} from '../../../entities/setup/SetupDraft';
import {useUnits} from '../../../hooks/account/useMe';
import {spacing} from '../../../styles/theme';
import FilterFields from './FilterFields';

interface Props {
    draft: SetupDraft;
    preview: DeckPreview | undefined;
}

/** The filters, folded into one row that sums them up. */
export default function Filters({draft, preview}: Props): ReactElement {
    const styles = useStyles();
    const {setValue} = useFormContext<SetupDraft>();
    const [isOpen, setIsOpen] = useState(false);
    const summary = describeFilters(draft, useUnits(), preview?.timeZone);
    const clear = (): void => filterNameSchema.options.forEach(name => setValue(name, NO_FILTERS[name]));
    return (
        <View style={[styles.section, isOpen && styles.open]}>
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
                <Inset style={styles.end}>
                    <Button compact variant="plain" title="Clear filters" onPress={clear} />
                </Inset>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    section: {marginTop: spacing.sm, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    open: {backgroundColor: colors.surface},
    end: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
}));
