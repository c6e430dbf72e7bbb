import {setTimeout as sleep} from 'node:timers/promises';
import {RateLimiterMemory, type RateLimiterRes} from 'rate-limiter-flexible';
import type {Client} from './Client';

/** A snapshot costs far more than a swipe. */
const EVENTS_PER_SUBSCRIPTION = 5;

/** How many frames an account may send. */
export default class EventRate {
    private readonly counter: RateLimiterMemory;

    constructor(perMinute: number) {
        this.counter = new RateLimiterMemory({points: perMinute, duration: 60});
    }

    /** Waits instead of refusing, because a refusal is final and would lose the operation. */
    async waitForRoom({userId, line}: Client, frameType: string): Promise<void> {
        while (line.isOpen) {
            try {
                await this.counter.consume(userId, frameType === 'subscribe' ? EVENTS_PER_SUBSCRIPTION : 1);
                return;
            } catch (excess) {
                line.send({
                    type: 'error',
                    error: {code: 'rate_limited', message: 'Too many events. The rest will wait.'},
                });
                await sleep((excess as RateLimiterRes).msBeforeNext, null, {ref: false});
            }
        }
    }
}
