import type {RouteReply} from '@noshnod/contract';
import {keepPreviousData} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import {useApiQuery, type ApiQuery} from '../useApi';

const TYPING_PAUSE_MS = 300;

/** Searches when the typing pauses, and keeps the last results up meanwhile. Null while there is nothing to find. */
export function usePeopleSearch(text: string): ApiQuery<RouteReply<'searchUsers'>> | null {
    const [q] = useDebounce(text.trim(), TYPING_PAUSE_MS);
    const search = useApiQuery('searchUsers', {q}, {enabled: q !== '', placeholderData: keepPreviousData});
    return q && text.trim() ? search : null;
}
