import {limits, type Area} from '@noshnod/contract';
import {useEffect, useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import ErrorNotice from '../../../components/ErrorNotice';
import TextField from '../../../components/forms/TextField';
import Inset from '../../../components/Inset';
import ListRow from '../../../components/ListRow';
import {countOf} from '../../../entities/wording';
import {useAreaSuggestions} from '../../../hooks/setup/useAreaSuggestions';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useColors} from '../../../hooks/useColors';
import {spacing} from '../../../styles/theme';

interface Props {
    kind: 'text' | 'zip';
    autoFocus: boolean;
    onChoose(area: Area): void;
}

const WHOLE_ZIP = /^\d{5}([- ]?\d{4})?$/;

const KINDS = {
    text: {
        minLength: 2,
        notFound: 'No place has that name. Check the spelling, or try a town nearby.',
        field: {label: 'City or area', placeholder: 'Boston, Brooklyn…', autoCapitalize: 'words'},
    },
    zip: {
        minLength: 3,
        notFound: "That isn't a US ZIP code. Check it, or search by city.",
        field: {label: 'ZIP code', placeholder: '5 digits', inputMode: 'numeric', autoComplete: 'postal-code'},
    },
} as const;

export default function AreaSearch({kind, autoFocus, onChoose}: Props): ReactElement {
    const {minLength, notFound, field} = KINDS[kind];
    const {muted} = useColors();
    const [text, setText] = useState('');
    const {areas, isAnswered, isSearching, error, retry} = useAreaSuggestions(text.trim(), minLength);
    useAnnouncement(isAnswered && areas.length > 0 ? countOf(areas.length, 'suggestion') : undefined);

    // A whole ZIP code can mean only one place. A name is the host's to confirm, since it may have been corrected.
    const certain = kind === 'zip' && isAnswered && WHOLE_ZIP.test(text.trim()) ? areas[0] : undefined;
    useEffect(() => {
        if (certain) {
            onChoose(certain);
        }
    }, [certain, onChoose]);

    return (
        <>
            <Inset>
                <TextField
                    {...field}
                    value={text}
                    onChangeText={setText}
                    error={isAnswered && areas.length === 0 ? notFound : undefined}
                    autoFocus={autoFocus}
                    autoCorrect={false}
                    maxLength={limits.areaLength}
                    accessory={isSearching && <ActivityIndicator aria-hidden color={muted} style={styles.busy} />}
                />
                <ErrorNotice error={error} onRetry={retry} />
            </Inset>
            {areas.map(area => (
                <ListRow
                    key={area.label}
                    icon="map-marker-alt"
                    title={area.label}
                    indicator={null}
                    onPress={() => onChoose(area)}
                />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    busy: {marginRight: spacing.md},
});
