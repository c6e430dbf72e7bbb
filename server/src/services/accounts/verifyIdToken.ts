import {emailSchema, requiredText, type SignInProvider} from '@noshnod/contract';
import {errors, jwtVerify, type JWTPayload} from 'jose';
import {z} from 'zod';
import Refusal from '../../utils/Refusal';
import type {Context} from '../Context';

const MAX_AGE_SECONDS = 10 * 60;
const CLOCK_TOLERANCE_SECONDS = 60;
/** A token that is accepted now is refused for its age after this long. */
export const ID_TOKEN_WINDOW_MS = (MAX_AGE_SECONDS + 2 * CLOCK_TOLERANCE_SECONDS) * 1000;

// jose gives these codes when it cannot get the provider's keys, and others when the token is at fault.
const PROVIDER_FAULTS = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

const claimsSchema = z.object({
    sub: requiredText(255, 'The token names nobody.'),
    nonce: z.string(),
    email: emailSchema.nullable().catch(null),
    // Some providers send this as a string.
    email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

export const unconfirmed = ({name}: SignInProvider): Refusal =>
    new Refusal('invalid_credentials', `Your sign-in with ${name} could not be confirmed. Try again.`);

async function readPayload(context: Context, provider: SignInProvider, idToken: string): Promise<JWTPayload> {
    try {
        const {payload} = await jwtVerify(idToken, await context.providerKeys(provider.issuer), {
            issuer: provider.issuer,
            audience: provider.clientId,
            requiredClaims: ['exp'],
            maxTokenAge: MAX_AGE_SECONDS,
            clockTolerance: CLOCK_TOLERANCE_SECONDS,
            currentDate: context.clock.now(),
        });
        return payload;
    } catch (error) {
        if (error instanceof errors.JOSEError && !PROVIDER_FAULTS.includes(error.code)) {
            throw unconfirmed(provider);
        }
        context.log.warn({err: error, provider: provider.id}, 'cannot reach a sign-in provider');
        throw new Refusal('unavailable', `${provider.name} is not answering. Try again in a moment.`);
    }
}

/** Checks signature, issuer, audience, age and nonce. `email` is null unless the provider vouches for it. */
export async function verifyIdToken(
    context: Context,
    provider: SignInProvider,
    idToken: string,
    nonce: string,
): Promise<{authSubject: string; email: string | null}> {
    const claims = claimsSchema.safeParse(await readPayload(context, provider, idToken)).data;
    // On both platforms, react-native-app-auth hands the app's nonce to the provider as it is, without hashing it.
    if (claims?.nonce !== nonce) {
        throw unconfirmed(provider);
    }
    return {authSubject: `${provider.issuer} ${claims.sub}`, email: claims.email_verified ? claims.email : null};
}
