import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import HintBox from '../../../components/HintBox';
import Text from '../../../components/Text';
import {warnOfAbsentCuisines} from '../../../entities/setup/cuisineChoices';
import {countOf} from '../../../entities/wording';
import type {LivePreview} from '../../../hooks/setup/useDeckPreview';
import {useSetupField} from '../../../hooks/setup/useSetupField';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useIsOffline} from '../../../hooks/useConnection';
import {spacing} from '../../../styles/theme';
import EmptyDeckHint from './EmptyDeckHint';

interface Props {
    title: string;
    hasArea: boolean;
    preview: LivePreview;
    attempt: {isPending: boolean; error: unknown};
    onStart(): void;
}

function describeCount({data, error}: LivePreview): string {
    if (data) {
        return countOf(data.count, 'place');
    }
    return error ? "Couldn't count" : 'Counting…';
}

export default function StartBar({title, hasArea, preview, attempt, onStart}: Props): ReactElement {
    const isOffline = useIsOffline();
    const count = hasArea ? describeCount(preview) : 'Choose an area';
    const isCounted = !!preview.data && preview.isCurrent;
    const cuisines = useSetupField('cuisines').value;
    const warning = preview.data?.count ? warnOfAbsentCuisines(preview.data.cuisines, cuisines) : undefined;
    useAnnouncement(isCounted ? (warning ?? count) : undefined);
    return (
        <>
            {isOffline ? (
                <HintBox icon="plane" message="Setup needs a connection. Your choices will wait here." />
            ) : (
                <>
                    {preview.data?.count === 0 && !attempt.error && <EmptyDeckHint preview={preview.data} />}
                    {!!warning && <Text variant="caption">{warning}</Text>}
                    <ErrorNotice error={attempt.error} onRetry={onStart} />
                </>
            )}
            <View style={styles.bar}>
                <Text variant="heading" color={isCounted ? 'text' : 'muted'} style={styles.half}>
                    {!isOffline && count}
                </Text>
                <Button
                    title={title}
                    disabled={!hasArea || isOffline}
                    loading={attempt.isPending}
                    onPress={onStart}
                    style={styles.half}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    half: {flex: 1},
});
