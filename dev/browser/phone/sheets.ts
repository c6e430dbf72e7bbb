import {createStore} from 'zustand/vanilla';

/** What the system, not the app, puts over the screen. */
export type Sheet =
    | {kind: 'permission'; question: string; answer(isAllowed: boolean): void}
    | {kind: 'browser'; url: string; redirectUrl: string; answer(reachedUrl: string | null): void};

/** The first is showing, and the others wait for it. */
export const sheets = createStore<Sheet[]>(() => []);

async function present<Answer>(describe: (answer: (value: Answer) => void) => Sheet): Promise<Answer> {
    const answer = await new Promise<Answer>(resolve => sheets.setState(queue => [...queue, describe(resolve)], true));
    sheets.setState(queue => queue.slice(1), true);
    return answer;
}

export function askPermission(question: string): Promise<boolean> {
    return present(answer => ({kind: 'permission', question, answer}));
}

/** Browses from `url` until a page redirects to `redirectUrl`. Gives null when the user cancels. */
export function browseUntil(url: string, redirectUrl: string): Promise<string | null> {
    return present(answer => ({kind: 'browser', url, redirectUrl, answer}));
}
