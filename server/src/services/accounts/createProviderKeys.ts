import {createRemoteJWKSet, type JWTVerifyGetKey} from 'jose';
import {LRUCache} from 'lru-cache';
import {z} from 'zod';

const TIMEOUT_MS = 5000;
const REDISCOVER_AFTER_MS = 60 * 60_000;

const discoverySchema = z.object({jwks_uri: z.url()});

/** Finds the keys with which an OpenID provider signs its ID tokens. */
export type ProviderKeys = (issuer: string) => Promise<JWTVerifyGetKey>;

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
    const address = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
    const response = await fetch(address, {signal: AbortSignal.timeout(TIMEOUT_MS)});
    if (!response.ok) {
        throw new Error(`${address} answered ${response.status}`);
    }
    const discovery = discoverySchema.parse(await response.json());
    return createRemoteJWKSet(new URL(discovery.jwks_uri), {timeoutDuration: TIMEOUT_MS});
}

/** Asks a provider only once someone signs in with it, so that the server starts while a provider is down. */
export function createProviderKeys(): ProviderKeys {
    const cache = new LRUCache<string, JWTVerifyGetKey>({
        max: 100,
        ttl: REDISCOVER_AFTER_MS,
        fetchMethod: discoverKeys,
    });
    return issuer => cache.forceFetch(issuer);
}
