import {useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';
import {useSessionActions} from '../session/useSession';

const PAUSE_BEFORE_STORING_MS = 500;

interface MessageDraft {
    text: string;
    change(text: string): void;
    send(): void;
}

/** The message being typed. It is stored with the session, so it outlasts the screen and a restart. */
export function useMessageDraft(sessionId: string, storedText: string): MessageDraft {
    const actions = useSessionActions(sessionId);
    const [text, setText] = useState(storedText);
    const store = useDebouncedCallback((draft: string) => actions.keepDraft(draft), PAUSE_BEFORE_STORING_MS, {
        flushOnExit: true,
    });

    const change = (draft: string): void => {
        setText(draft);
        store(draft);
    };
    const send = (): void => {
        void actions.sendMessage(text);
        change('');
        store.flush();
    };
    return {text, change, send};
}
