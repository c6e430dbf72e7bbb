import {jwtDecode} from 'jwt-decode';
import {type AppAuthError, authorize} from 'react-native-app-auth';
import type {SocialSignIn} from '../definitions/Device';

// Its scheme differs from that of invitations, because on Android AppAuth claims a whole scheme.
const REDIRECT_URL = 'app.noshnod:/oauthredirect';

// Closing the browser has no error code. Android describes it in English, and iOS names its error -3.
const BROWSER_CLOSED = /User cancelled flow|org\.openid\.appauth\.general.*-3\b/;

const isCancellation = ({code, message}: AppAuthError): boolean =>
    code === 'access_denied' || BROWSER_CLOSED.test(message);

export const socialSignIn: SocialSignIn = {
    async authorize({issuer, clientId}) {
        try {
            const {idToken} = await authorize({
                issuer,
                clientId,
                redirectUrl: REDIRECT_URL,
                scopes: ['openid', 'email', 'profile'],
                usePKCE: true,
                useNonce: true,
            });
            // AppAuth draws the nonce from the system's secure source and has checked that the token repeats it.
            return {idToken, nonce: jwtDecode<{nonce: string}>(idToken).nonce};
        } catch (error) {
            if (isCancellation(error as AppAuthError)) {
                return null;
            }
            throw error;
        }
    },
};
