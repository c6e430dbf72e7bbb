import type User from '../../entities/User';
import type {Context} from '../Context';
import {verifyAccessToken} from './accessTokens';
import {requireGoodStanding, signedOut} from './standing';

export interface Caller {
    userId: string;
    /** One phone's sign-in, which lasts through all of its refreshes. */
    signInId: string;
    expiresAt: Date;
}

const STANDING =
    'SELECT "deletedAt", "suspendedAt" FROM users WHERE id = (SELECT "userId" FROM sign_ins WHERE id = $1)';

/** Asks the database as well as the token, so that signing out, suspension and deletion take effect at once. */
export async function authenticate(context: Context, accessToken: string): Promise<Caller> {
    const {sub: userId, sid: signInId, exp} = await verifyAccessToken(context, accessToken);
    const [standing] = await context.db.query<User[]>(STANDING, [signInId]);
    if (!standing) {
        throw signedOut();
    }
    requireGoodStanding(standing);
    return {userId, signInId, expiresAt: new Date(exp * 1000)};
}
