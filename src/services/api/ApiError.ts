import {errorStatuses, type ErrorCode} from '@noshnod/contract';

/** A request that failed. Its message is fit to show to the user. */
export default class ApiError extends Error {
    readonly code: ErrorCode | 'offline' | 'timeout';

    constructor(code: ApiError['code'], message: string) {
        super(message);
        this.code = code;
    }

    /** Null when the server did not answer. */
    get status(): number | null {
        return this.code === 'offline' || this.code === 'timeout' ? null : errorStatuses[this.code];
    }
}

export function explain(error: unknown): string {
    return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}

/** Whether the same request might work later. */
export function isTemporary(error: unknown): boolean {
    const status = error instanceof ApiError ? error.status : null;
    return status === null || status === 429 || status >= 500;
}
