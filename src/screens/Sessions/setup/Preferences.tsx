import {countCodePoints, limits, type Sort} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import FormField from '../../../components/forms/FormField';
import PickerRow from '../../../components/forms/PickerRow';
import SwitchRow from '../../../components/forms/SwitchRow';
import Inset from '../../../components/Inset';
import {choicesOf} from '../../../entities/Choice';
import {MEAL_NAMES} from '../../../entities/places/placeWords';
import type {SetupDraft} from '../../../entities/setup/SetupDraft';
import {useSetupField} from '../../../hooks/setup/useSetupField';
import {spacing} from '../../../styles/theme';

interface Props {
    memberCount: number;
}

const MEALS = choicesOf(MEAL_NAMES);
const SORTS = choicesOf<Sort>({distance: 'Distance', rating: 'Rating', name: 'Name'});
const FAVORITES_SUGGESTED_FROM = 4;

export default function Preferences({memberCount}: Props): ReactElement {
    const {control} = useFormContext<SetupDraft>();
    const mealType = useSetupField('mealType');
    const sort = useSetupField('sort');
    const favoritesFirst = useSetupField('favoritesFirst');
    const noteLength = countCodePoints(useWatch({control, name: 'note'}).trim());
    const suggestion = memberCount >= FAVORITES_SUGGESTED_FROM ? `Suggested for a group of ${memberCount}. ` : '';
    return (
        <>
            <PickerRow icon="utensils" title="Meal type" choices={MEALS} {...mealType} />
            <PickerRow icon="sort-amount-down" title="Sort by" choices={SORTS} {...sort} />
            <SwitchRow
                icon="fire"
                title="Group favorites first"
                subtitle={`${suggestion}The order reflects others' swipes, so you match sooner.`}
                {...favoritesFirst}
            />
            <Inset style={styles.note}>
                <FormField
                    control={control}
                    name="note"
                    label="Note (optional)"
                    placeholder="Somewhere we can sit outside?"
                    hint={`Everyone sees it on the deck. ${noteLength}/${limits.noteLength}`}
                    multiline
                    enterKeyHint="done"
                    submitBehavior="blurAndSubmit"
                />
            </Inset>
        </>
    );
}

const styles = StyleSheet.create({
    note: {paddingTop: spacing.lg},
});
