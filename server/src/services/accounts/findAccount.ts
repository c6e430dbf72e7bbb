import {emailSchema, idSchema} from '@noshnod/contract';
import {IsNull} from 'typeorm';
import User from '../../entities/User';
import OperatorError from '../../utils/OperatorError';
import type {Context} from '../Context';

/** The one account that an operator means by an id or an email. */
export async function findAccount({db}: Context, idOrEmail: string): Promise<User> {
    const id = idSchema.safeParse(idOrEmail).data;
    const email = emailSchema.safeParse(idOrEmail).data;
    if (!id && !email) {
        throw new OperatorError('Name the account by its id or its email address.');
    }
    const users = await db.manager.findBy(User, id ? {id, deletedAt: IsNull()} : {email});
    if (users.length > 1) {
        const choices = users.map(user => `${user.id} (${user.passwordHash ? 'password' : 'social sign-in'})`);
        throw new OperatorError(`Several accounts have that email, so name one by its id: ${choices.join(', ')}.`);
    }
    if (!users[0]) {
        throw new OperatorError(`No account has that ${id ? 'id' : 'email'}, so check it for typing mistakes.`);
    }
    return users[0];
}
