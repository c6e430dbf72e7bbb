import type {ErrorCode, Problem} from '@noshnod/contract';

/** A request that the server understood and will not carry out. Its message is shown to the user. */
export default class Refusal extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string,
    ) {
        super(message);
    }

    get problem(): Problem {
        return {code: this.code, message: this.message};
    }
}
