import type {Area, DeckPreview} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import {FILTER_TITLES, NO_FILTERS} from '../../../entities/setup/filters';
import type {SetupDraft} from '../../../entities/setup/SetupDraft';
import {spacing} from '../../../styles/theme';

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
    const gap = `Noshnod doesn't cover this area yet.${nearest ? '' : ' Try another.'}`;
    return (
        <View style={styles.line}>
            <Text variant="caption" style={styles.half}>
                {blamed ? `The “${FILTER_TITLES[blamed]}” filter leaves no places.` : gap}
            </Text>
            {blamed && (
                <Button compact variant="soft" title="Clear it" onPress={() => setValue(blamed, NO_FILTERS[blamed])} />
            )}
            {nearest && (
                <Button
                    compact
                    variant="soft"
                    title={`Try ${nearest.label}`}
                    onPress={() => moveTo(nearest)}
                    style={styles.half}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    half: {flex: 1},
});
