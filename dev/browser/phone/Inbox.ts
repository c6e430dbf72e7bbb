import type {Unsubscribe} from '../../../src/definitions/Observed';

/** Keeps what arrives before the app listens, as a phone keeps the link or tap that launched an app. */
export default class Inbox<Item> {
    private readonly waiting: Item[] = [];
    private readonly listeners = new Set<(item: Item) => void>();

    deliver(item: Item): void {
        if (this.listeners.size === 0) {
            this.waiting.push(item);
        }
        this.listeners.forEach(listener => listener(item));
    }

    readonly listen = (listener: (item: Item) => void): Unsubscribe => {
        this.listeners.add(listener);
        queueMicrotask(() => this.waiting.splice(0).forEach(item => this.deliver(item)));
        return () => this.listeners.delete(listener);
    };
}
