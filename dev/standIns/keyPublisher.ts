import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {RouteRequest} from '@noshnod/contract';
import {exportJWK, generateKeyPair, SignJWT, type JWTPayload} from 'jose';
import type {Clock} from '../../server/src/utils/clock';

type Sign = (claims: JWTPayload) => Promise<string>;

export interface KeyPublisher {
    environment: {OPENID_PROVIDERS: string};
    origin: string;
    failingPath: string | null;
    /** What a phone would send to `socialLogin`. */
    signInRequest(
        clock: Clock,
        overrides?: JWTPayload,
        options?: {provider?: string; sign?: Sign},
    ): Promise<RouteRequest<'socialLogin'>>;
    stop(): void;
}

export function signWith(alg: string, key: Parameters<SignJWT['sign']>[0]): Sign {
    return claims => new SignJWT(claims).setProtectedHeader({alg}).sign(key);
}

/** Sign-in providers that only publish a key, so that a test can sign any ID token. */
export async function startKeyPublisher(ids: [string, ...string[]] = ['one']): Promise<KeyPublisher> {
    const keys = await generateKeyPair('ES256');
    const jwks = {keys: [await exportJWK(keys.publicKey)]};
    const http = createServer(({url = ''}, response) => {
        response.statusCode = publisher.failingPath && url.endsWith(publisher.failingPath) ? 502 : 200;
        response.end(JSON.stringify(url === '/jwks' ? jwks : {jwks_uri: `${origin}/jwks`}));
    }).listen(0, '127.0.0.1');
    await once(http, 'listening');
    const origin = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
    const providers = ids.map(id => ({id, name: id, issuer: `${origin}/${id}`, clientId: 'noshnod'}));

    const publisher: KeyPublisher = {
        environment: {OPENID_PROVIDERS: JSON.stringify(providers)},
        origin,
        failingPath: null,
        async signInRequest(
            clock,
            overrides = {},
            {provider = ids[0], sign = signWith('ES256', keys.privateKey)} = {},
        ) {
            const nonce = randomUUID();
            const iat = Math.floor(clock.now().getTime() / 1000);
            const claims = {iss: `${origin}/${provider}`, aud: 'noshnod', sub: 'ada', iat, exp: iat + 3600, nonce};
            return {provider, nonce, idToken: await sign({...claims, ...overrides})};
        },
        stop: () => http.close().closeAllConnections(),
    };
    return publisher;
}
