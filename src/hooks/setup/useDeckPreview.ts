import type {DeckPreview, DeckSearch} from '@noshnod/contract';
import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import {useDebounce} from 'use-debounce';
import {useAccountScope} from '../useScreenContext';

const PAUSE_BEFORE_COUNT_MS = 150;

export interface LivePreview {
    /** While the next one loads, the last one stays, so that the form does not jump. */
    data: DeckPreview | undefined;
    /** Whether `data` answers the search as it stands. */
    isCurrent: boolean;
    error: unknown;
}

/** What Start would deal. `search` is null while there is no area. */
export function useDeckPreview(groupId: string, search: DeckSearch | null): LivePreview {
    const {api} = useAccountScope();
    const [asked] = useDebounce(search, PAUSE_BEFORE_COUNT_MS, {equalityFn: isEqual});
    const {data, error, isPlaceholderData} = useQuery({
        queryKey: ['previewDeck', {groupId, ...asked}],
        queryFn: asked ? () => api('previewDeck', {groupId, ...asked}) : skipToken,
        placeholderData: keepPreviousData,
    });
    return {data: search ? data : undefined, isCurrent: !isPlaceholderData && isEqual(asked, search), error};
}
