import {QueryFailedError} from 'typeorm';

// SQLSTATE classes: a bad value, a broken constraint, a value that is too large, and a trigger's own exception.
const REJECTING_STATES = /^(22|23|54|P0)/;

/** PostgreSQL turned the data itself down: nothing was stored, and a retry would fail alike. */
export function isRejectedData(error: unknown): boolean {
    return error instanceof QueryFailedError && REJECTING_STATES.test(error.driverError.code);
}
