import {errors, jwtVerify} from 'jose';
import Refusal from '../../utils/Refusal';
import type {Context} from '../Context';

export interface Caller {
    userId: string;
    /** One phone's sign-in, which lasts through all of its refreshes. */
    signInId: string;
    expiresAt: Date;
}

export async function authenticate({settings, clock}: Context, accessToken: string): Promise<Caller> {
    try {
        const {payload} = await jwtVerify<{sub: string; sid: string; exp: number}>(
            accessToken,
            Buffer.from(settings.JWT_SECRET),
            {
                algorithms: ['HS256'],
                currentDate: clock.now(),
            },
        );
        return {userId: payload.sub, signInId: payload.sid, expiresAt: new Date(payload.exp * 1000)};
    } catch (error) {
        throw error instanceof errors.JOSEError ? new Refusal('unauthorized', 'Sign in again.') : error;
    }
}
