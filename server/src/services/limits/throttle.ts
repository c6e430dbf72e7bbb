import {RateLimiterRes} from 'rate-limiter-flexible';
import RateRefusal from '../../utils/RateRefusal';
import {keyedDigest} from '../../utils/secrets';
import type {Context} from '../Context';
import type {Rate} from './createLimiters';

// Counters are named by a digest, so that no address or email is stored with them.
const keyOf = ({settings}: Context, rate: Rate, subject: string): string =>
    keyedDigest(settings.JWT_SECRET, rate, subject);

/** Counts one use by `subject`, an account or an address, and refuses it if it is one too many. */
export async function throttle(context: Context, rate: Rate, subject: string): Promise<void> {
    const {what, counter} = context.limiters[rate];
    try {
        await counter.consume(keyOf(context, rate, subject));
    } catch (error) {
        throw error instanceof RateLimiterRes ? new RateRefusal(what, Math.ceil(error.msBeforeNext / 1000)) : error;
    }
}

export async function refund(context: Context, rate: Rate, subject: string): Promise<void> {
    await context.limiters[rate].counter.reward(keyOf(context, rate, subject));
}
