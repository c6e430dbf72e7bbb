import {randomBytes} from 'node:crypto';
import {digest, keyedDigest} from '../../utils/secrets';

// A refresh token is "chain.link". The chain names the sign-in and never changes, so that a replayed token of any age
// is recognized without storing them all. The link changes with each refresh.

const randomPart = (): string => randomBytes(32).toString('base64url');
const chainOf = (token: string): string => token.replace(/\..*/s, '');

export function firstRefreshToken(): string {
    return `${randomPart()}.${randomPart()}`;
}

/** A token always has the same successor, so a refresh that is repeated, or made twice at once, gets one answer. */
export function nextRefreshToken(secret: string, token: string): string {
    return `${chainOf(token)}.${keyedDigest(secret, 'refresh', token)}`;
}

export function chainHashOf(token: string): string {
    return digest(chainOf(token));
}
