import type {Area} from '@noshnod/contract';
import {keepPreviousData} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import {useApiQuery} from '../useApi';

const PAUSE_BEFORE_SEARCH_MS = 150;

interface AreaSuggestions {
    /** Best first. While the next search runs, those of the last one stay. */
    areas: Area[];
    /** Whether `areas` answers the text as it stands. */
    isAnswered: boolean;
    isSearching: boolean;
    error: unknown;
    retry(): void;
}

export function useAreaSuggestions(text: string, minLength: number): AreaSuggestions {
    const [q] = useDebounce(text, PAUSE_BEFORE_SEARCH_MS);
    const query = useApiQuery('searchAreas', {q}, {enabled: q.length >= minLength, placeholderData: keepPreviousData});
    const isAsked = text.length >= minLength;
    const isAnswered = isAsked && q === text && query.isSuccess && !query.isPlaceholderData;
    return {
        areas: (isAsked && query.isEnabled && query.data?.areas) || [],
        isAnswered,
        isSearching: isAsked && !isAnswered && !query.error,
        error: query.error,
        retry: query.refetch,
    };
}
