import {limits} from '@noshnod/contract';
import {RateLimiterMemory, RateLimiterPostgres, type RateLimiterAbstract} from 'rate-limiter-flexible';
import type {DataSource} from 'typeorm';
import RateLimit from '../../entities/RateLimit';
import type {Settings} from '../../utils/settings';

const MINUTE = 60;
const QUARTER_HOUR = 15 * MINUTE;
const HOUR = 60 * MINUTE;

/** An address gets the allowance of a full group, since a whole office may be behind it. */
const PEOPLE_PER_ADDRESS = limits.groupMembers;
/** It takes this many addresses, each guessing all that it may, to keep an account's owner from signing in. */
const ADDRESSES_PER_ACCOUNT = 20;

export type Rate =
    | 'requests'
    | 'requestsByAddress'
    | 'signIns'
    | 'signUps'
    | 'passwordMisses'
    | 'passwordMissesByAddress'
    | 'passwordMissesByAccount'
    | 'codeMisses'
    | 'codeMissesByAddress'
    | 'peopleSearches'
    | 'invitations'
    | 'photos'
    | 'reports';

/** `what` completes the sentence "Too many …". */
export type Limiters = Record<Rate, {what: string; counter: RateLimiterAbstract}>;

export function createLimiters(db: DataSource, settings: Settings): Limiters {
    // Limits on load are each server's own. Limits on guessing and on abuse hold across servers and restarts.
    const local = (what: string, points: number, duration: number): Limiters[Rate] => ({
        what,
        counter: new RateLimiterMemory({points, duration}),
    });
    const shared = (what: string, points: number, duration: number): Limiters[Rate] => ({
        what,
        counter: new RateLimiterPostgres({
            points,
            duration,
            storeClient: db,
            storeType: 'typeorm',
            tableName: db.getMetadata(RateLimit).tableName,
            tableCreated: true,
        }),
    });
    const {REQUESTS_PER_MINUTE, PASSWORD_MISSES, CODE_MISSES} = settings;
    return {
        requests: local('requests', REQUESTS_PER_MINUTE, MINUTE),
        requestsByAddress: local('requests', REQUESTS_PER_MINUTE * PEOPLE_PER_ADDRESS, MINUTE),
        signIns: local('sign-ins from this network', settings.SIGN_INS_PER_MINUTE, MINUTE),
        signUps: shared('new accounts from this network', settings.SIGN_UPS_PER_HOUR, HOUR),
        passwordMisses: shared('wrong tries', PASSWORD_MISSES, QUARTER_HOUR),
        passwordMissesByAddress: shared('wrong tries', PASSWORD_MISSES * PEOPLE_PER_ADDRESS, QUARTER_HOUR),
        passwordMissesByAccount: shared('wrong tries', PASSWORD_MISSES * ADDRESSES_PER_ACCOUNT, QUARTER_HOUR),
        codeMisses: shared('wrong codes', CODE_MISSES, QUARTER_HOUR),
        codeMissesByAddress: shared('wrong codes', CODE_MISSES * PEOPLE_PER_ADDRESS, QUARTER_HOUR),
        peopleSearches: shared('searches', settings.PEOPLE_SEARCHES_PER_MINUTE, MINUTE),
        invitations: shared('invitations and friend requests', settings.INVITATIONS_PER_HOUR, HOUR),
        photos: shared('photos', settings.PHOTOS_PER_HOUR, HOUR),
        reports: shared('reports', settings.REPORTS_PER_HOUR, HOUR),
    };
}
