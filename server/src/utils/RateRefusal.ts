import Refusal from './Refusal';

export default class RateRefusal extends Refusal {
    constructor(
        what: string,
        readonly retryAfterSeconds: number,
    ) {
        const minutes = Math.ceil(retryAfterSeconds / 60);
        super('rate_limited', `Too many ${what}. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`);
    }
}
