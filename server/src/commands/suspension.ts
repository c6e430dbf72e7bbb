import {findAccount} from '../services/accounts/findAccount';
import {liftSuspension, suspendAccount} from '../services/accounts/suspension';
import {withContext} from './production';

export function suspend(idOrEmail: string): Promise<void> {
    return withContext(async context => {
        const {id} = await findAccount(context, idOrEmail);
        await suspendAccount(context, id);
        console.log(`Account ${id} is suspended, and has left its groups.`);
    });
}

export function unsuspend(idOrEmail: string): Promise<void> {
    return withContext(async context => {
        const {id} = await findAccount(context, idOrEmail);
        const wasSuspended = await liftSuspension(context, id);
        console.log(`Account ${id} ${wasSuspended ? 'can sign in again' : 'was not suspended'}.`);
    });
}
