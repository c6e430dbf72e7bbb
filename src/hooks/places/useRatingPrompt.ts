import {idSchema, type RatingPrompt} from '@noshnod/contract';
import {useEffect, useState} from 'react';
import {duePrompt} from '../../entities/groups/home';
import {useApiQuery} from '../useApi';
import {useNow} from '../useNow';
import {useAccountScope} from '../useScreenContext';

const STORAGE_KEY = 'dismissedRatingPrompts';

/** The place to ask the user about, if any. The phone remembers which ones this account has waved away. */
export function useRatingPrompt(): {prompt: RatingPrompt; dismiss(): void} | null {
    const {storage} = useAccountScope();
    const now = useNow();
    const prompts = useApiQuery('listRatings', {}).data?.prompts ?? [];
    const [dismissedIds, setDismissedIds] = useState<string[] | null>(null);
    useEffect(() => {
        void storage.read(STORAGE_KEY, idSchema.array()).then(stored => setDismissedIds(stored ?? []));
    }, [storage]);

    const prompt = dismissedIds && duePrompt(prompts, dismissedIds, now);
    if (!prompt) {
        return null;
    }
    const dismiss = (): void => {
        const sessionIds = [...dismissedIds, prompt.sessionId];
        setDismissedIds(sessionIds);
        void storage.write(STORAGE_KEY, sessionIds);
    };
    return {prompt, dismiss};
}
