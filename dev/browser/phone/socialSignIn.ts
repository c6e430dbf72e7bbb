import * as openId from 'openid-client';
import type {SocialSignIn} from '../../../src/definitions/Device';
import {devPaths} from '../../server/paths';
import {browseUntil} from './sheets';

export const socialSignIn: SocialSignIn = {
    async authorize({issuer, clientId}) {
        const provider = await openId.discovery(new URL(issuer), clientId, undefined, openId.None(), {
            // The local provider speaks plain HTTP.
            execute: [openId.allowInsecureRequests],
        });
        const redirectUrl = location.origin + devPaths.openIdRedirect;
        const pkceCodeVerifier = openId.randomPKCECodeVerifier();
        const nonce = openId.randomNonce();
        const start = openId.buildAuthorizationUrl(provider, {
            redirect_uri: redirectUrl,
            scope: 'openid email profile',
            code_challenge: await openId.calculatePKCECodeChallenge(pkceCodeVerifier),
            code_challenge_method: 'S256',
            nonce,
        });

        const reached = await browseUntil(start.href, redirectUrl);
        if (!reached) {
            return null;
        }
        const tokens = await openId.authorizationCodeGrant(provider, new URL(reached), {
            pkceCodeVerifier,
            expectedNonce: nonce,
        });
        return {idToken: tokens.id_token!, nonce};
    },
};
