import type {Operation, Problem} from '@noshnod/contract';
import {countOf} from '../../entities/wording';
import type Toasts from '../Toasts';

const TITLES = {swipe: "A swipe didn't count", undo: "Couldn't undo", 'chat.send': "A message wasn't sent"};

/** Tells the user what the server would not take from the outbox. */
export default class RefusalNotices {
    private lateSwipes = 0;

    constructor(private readonly toasts: Toasts) {}

    tell({type}: Operation, {code, message}: Problem): void {
        if (type === 'swipe' && code === 'session_ended') {
            this.lateSwipes += 1;
            this.toasts.show({
                tone: 'error',
                topic: 'late swipes',
                title: `${countOf(this.lateSwipes, 'swipe')} didn't count`,
                body: 'The session had already ended.',
            });
        } else if (code !== 'already_swiped') {
            // That one needs no word: the account's other phone got there first, and this one catches up.
            this.toasts.show({tone: 'error', title: TITLES[type], body: message});
        }
    }

    tellAbandoned(count: number): void {
        if (count > 0) {
            this.toasts.show({
                tone: 'error',
                title: `${countOf(count, 'item')} couldn't be sent`,
                body: "You're no longer in that session.",
            });
        }
    }

    /** Answers to one flush can arrive in several frames, and are counted together. */
    finishFlush(): void {
        this.lateSwipes = 0;
    }
}
