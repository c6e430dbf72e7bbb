import {createStore} from 'zustand/vanilla';
import type {Toast} from '../entities/Toast';

const MOST_AT_ONCE = 3;

export type ShownToast = Toast & {id: number; seenAt?: number};

const topicOf = (toast: Toast): string => toast.topic ?? toast.title;

/** Brief news, shown over whichever screen is in front. */
export default class Toasts {
    readonly shown = createStore<readonly ShownToast[]>(() => []);
    private lastId = 0;

    show(toast: Toast): void {
        const others = this.shown.getState().filter(other => topicOf(other) !== topicOf(toast));
        this.shown.setState([...others, {...toast, id: ++this.lastId}].slice(-MOST_AT_ONCE), true);
    }

    /** A toast's time runs from here, so that it does not start over on each screen that the user opens. */
    markSeen(id: number): void {
        const seenAt = Date.now();
        this.shown.setState(toasts => toasts.map(toast => (toast.id === id ? {...toast, seenAt} : toast)), true);
    }

    dismiss(id: number): void {
        this.shown.setState(toasts => toasts.filter(toast => toast.id !== id), true);
    }

    clear(): void {
        this.shown.setState([], true);
    }
}
