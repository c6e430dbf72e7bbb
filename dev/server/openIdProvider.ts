import type {SignInProvider} from '@noshnod/contract';
import {generateKeyPairSync, randomUUID} from 'node:crypto';
import express, {type Express, type RequestHandler} from 'express';
import {devPaths} from './paths';

const PHONE_REDIRECT = 'app.noshnod:/oauthredirect';
const LIFETIME_SECONDS = 600;

/** The entry for `OPENID_PROVIDERS`. */
export function describeLocalProvider(origin: string): SignInProvider {
    return {id: 'local', name: 'Local ID', issuer: origin + devPaths.openId, clientId: 'noshnod'};
}

async function createProviderApp(origin: string): Promise<Express> {
    const {Provider, interactionPolicy} = await import('oidc-provider');
    const {issuer, clientId} = describeLocalProvider(origin);

    // The browser's phones share one cookie jar, so a remembered login would sign them all in as one person.
    const policy = interactionPolicy.base();
    policy
        .get('login')!
        .checks.add(new interactionPolicy.Check('always', 'Choose an account', ({oidc}) => !oidc.result?.login));

    const provider = new Provider(issuer, {
        clients: [
            {
                client_id: clientId,
                application_type: 'native',
                token_endpoint_auth_method: 'none',
                redirect_uris: [origin + devPaths.openIdRedirect, PHONE_REDIRECT],
            },
        ],
        claims: {email: ['email', 'email_verified'], profile: ['name']},
        conformIdTokenClaims: false,
        findAccount: (_, name) => ({
            accountId: name,
            claims: () => ({sub: name, name, email: `${name.toLowerCase()}@example.com`, email_verified: true}),
        }),
        clientBasedCORS: (_, caller) => caller === origin,
        cookies: {keys: [randomUUID()]},
        jwks: {keys: [generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey.export({format: 'jwk'})]},
        features: {devInteractions: {enabled: false}},
        interactions: {policy, url: (_, {uid}) => `${devPaths.openId}/choose/${uid}`},
        ttl: Object.fromEntries(
            ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(name => [name, LIFETIME_SECONDS]),
        ),
    });

    return express()
        .get('/choose/:uid', (_request, response) => response.sendFile('openIdChooser.html', {root: __dirname}))
        .post('/choose/:uid', express.urlencoded(), async (request, response) => {
            const {params} = await provider.interactionDetails(request, response);
            const accountId = String(request.body.account);
            const grant = new provider.Grant({accountId, clientId});
            grant.addOIDCScope(String(params.scope));
            await provider.interactionFinished(request, response, {
                login: {accountId},
                consent: {grantId: await grant.save()},
            });
        })
        .use(provider.callback());
}

/** A real OpenID provider. It is loaded on first use, which keeps the server's start quick and quiet. */
export function localProviderRoutes(origin: string): RequestHandler {
    let app: Promise<Express> | undefined;
    return async (request, response, next) => {
        app ??= createProviderApp(origin);
        (await app)(request, response, next);
    };
}
