import {errors, jwtVerify, SignJWT} from 'jose';
import type SignIn from '../../entities/SignIn';
import type {Context} from '../Context';
import {signedOut} from './standing';

const ALGORITHM = 'HS256';
const LIFETIME_SECONDS = 15 * 60;

interface Claims {
    /** The user's id. */
    sub: string;
    /** The sign-in's id. */
    sid: string;
    exp: number;
}

export function signAccessToken({settings, clock}: Context, signIn: SignIn): Promise<string> {
    const now = Math.floor(clock.now().getTime() / 1000);
    return new SignJWT({sid: signIn.id})
        .setProtectedHeader({alg: ALGORITHM})
        .setSubject(signIn.userId)
        .setIssuedAt(now)
        .setExpirationTime(now + LIFETIME_SECONDS)
        .sign(Buffer.from(settings.JWT_SECRET));
}

export async function verifyAccessToken({settings, clock}: Context, accessToken: string): Promise<Claims> {
    try {
        const checks = {algorithms: [ALGORITHM], currentDate: clock.now()};
        return (await jwtVerify<Claims>(accessToken, Buffer.from(settings.JWT_SECRET), checks)).payload;
    } catch (error) {
        throw error instanceof errors.JOSEError ? signedOut() : error;
    }
}
