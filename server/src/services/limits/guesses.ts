import type {ErrorCode} from '@noshnod/contract';
import Refusal from '../../utils/Refusal';
import type {Context} from '../Context';
import type {Rate} from './createLimiters';
import {passwordLane} from './lanes';
import {refund, throttle} from './throttle';

type Counter = [rate: Rate, subject: string];

const MISSES: ErrorCode[] = ['invalid_credentials', 'wrong_password', 'invalid_reset_code', 'code_not_found'];

/** Charges for a guess before it is made, so that parallel guesses gain nothing, and refunds it unless it missed. */
async function limitMisses<Result>(
    context: Context,
    counters: Counter[],
    guess: () => Promise<Result>,
): Promise<Result> {
    let refundable: Counter[] = [];
    try {
        for (const counter of counters) {
            await throttle(context, ...counter);
            refundable.push(counter);
        }
        return await guess();
    } catch (error) {
        if (error instanceof Refusal && MISSES.includes(error.code)) {
            refundable = [];
        }
        throw error;
    } finally {
        await Promise.allSettled(refundable.map(counter => refund(context, ...counter)));
    }
}

/**
 * Runs a guess at the secret that `target` names. The tight limit is on the pair of target and address, so a stranger
 * who guesses locks out only themselves.
 */
export function guessSecret<Result>(
    context: Context,
    {target, address}: {target: string; address: string},
    guess: () => Promise<Result>,
): Promise<Result> {
    const counters: Counter[] = [
        ['passwordMisses', `${address} ${target}`],
        ['passwordMissesByAddress', address],
        ['passwordMissesByAccount', target],
    ];
    return passwordLane(() => limitMisses(context, counters, guess));
}

export function guessInviteCode<Result>(
    context: Context,
    {userId, address}: {userId: string; address: string},
    guess: () => Promise<Result>,
): Promise<Result> {
    const counters: Counter[] = [
        ['codeMisses', userId],
        ['codeMissesByAddress', address],
    ];
    return limitMisses(context, counters, guess);
}
