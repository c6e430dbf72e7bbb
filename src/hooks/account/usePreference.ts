import type {User} from '@noshnod/contract';
import {useApiAction} from '../useApi';
import {useMe} from './useMe';

/** A setting of the account. A change shows at once, and goes back if the server does not take it. */
export function usePreference<Name extends 'units' | 'pushEnabled'>(
    name: Name,
): [User[Name], (value: User[Name]) => void] {
    const me = useMe();
    // Mutations that share a scope run in order, so the last of several quick changes wins.
    const {mutate, isPending, variables} = useApiAction('updateMe', "Couldn't save that setting", {scope: {id: name}});
    const expected = {...me, ...(isPending && variables)};
    return [expected[name], value => mutate({[name]: value})];
}
