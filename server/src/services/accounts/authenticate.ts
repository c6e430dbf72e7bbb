import SignIn from '../../entities/SignIn';
import User from '../../entities/User';
import type {Context} from '../Context';
import {verifyAccessToken} from './accessTokens';
import {requireGoodStanding, signedOut} from './standing';

export interface Caller {
    userId: string;
    /** One phone's sign-in, which lasts through all of its refreshes. */
    signInId: string;
    expiresAt: Date;
}

/** Asks the database as well as the token, so that signing out, suspension and deletion take effect at once. */
export async function authenticate(context: Context, accessToken: string): Promise<Caller> {
    const {sub: userId, sid: signInId, exp} = await verifyAccessToken(context, accessToken);
    const standing = await context.db
        .createQueryBuilder(SignIn, 'signIn')
        .innerJoin(User, 'account', 'account.id = signIn.userId')
        .select('account.deletedAt', 'deletedAt')
        .addSelect('account.suspendedAt', 'suspendedAt')
        .where({id: signInId})
        .getRawOne<Pick<User, 'deletedAt' | 'suspendedAt'>>();
    if (!standing) {
        throw signedOut();
    }
    requireGoodStanding(standing);
    return {userId, signInId, expiresAt: new Date(exp * 1000)};
}
