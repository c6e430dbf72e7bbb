import {QueryFailedError} from 'typeorm';

/** PostgreSQL turned the data itself down (classes 22 and 23): nothing was stored, and a retry would fail alike. */
export function isRejectedData(error: unknown): boolean {
    return error instanceof QueryFailedError && /^2[23]/.test(error.driverError.code);
}
