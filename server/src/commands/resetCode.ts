import {findAccount} from '../services/accounts/findAccount';
import {issueResetCode, RESET_CODE_HOURS} from '../services/accounts/resetCodes';
import OperatorError from '../utils/OperatorError';
import {quote} from '../utils/terminal/quote';
import {withContext} from './production';

export default function resetCode(idOrEmail: string): Promise<void> {
    return withContext(async context => {
        const {id, email, passwordHash, suspendedAt} = await findAccount(context, idOrEmail);
        if (!passwordHash || !email) {
            throw new OperatorError('That account has no password: its owner signs in through their provider.');
        }
        if (suspendedAt) {
            throw new OperatorError('That account is suspended: unsuspend it first.');
        }
        const code = await issueResetCode(context, id);
        console.log(`Code: ${code}`);
        console.log(`Send it only to the account’s own email, ${quote(email)}, whoever asked for it.`);
        console.log(`It works once, within ${RESET_CODE_HOURS} hours.`);
    });
}
