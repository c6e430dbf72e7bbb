import {QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError} from 'typeorm';

// SQLSTATE classes: connection lost, transaction rolled back, resources exhausted, operator intervention. The last
// code is a write to a standby, as happens during a failover.
const PASSING_STATES = /^(08|40|53|57|25006)/;
const NETWORK_CODES = /^E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)/;
// node-postgres gives these no code.
const DRIVER_MESSAGES = /^(Connection terminated|timeout (expired|exceeded))|is not queryable$/;

/** Whether the database failed in a way that says nothing about the request, which may work if it is repeated. */
export function isOutage(error: unknown): boolean {
    const {code = '', message = '', severity} = (error ?? {}) as {code?: string; message?: string; severity?: string};
    return (
        error instanceof QueryRunnerAlreadyReleasedError ||
        error instanceof QueryRunnerProviderAlreadyReleasedError ||
        severity === 'FATAL' ||
        PASSING_STATES.test(code) ||
        NETWORK_CODES.test(code) ||
        DRIVER_MESSAGES.test(message)
    );
}
