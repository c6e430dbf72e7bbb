import type {SignInProvider} from '@noshnod/contract';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import ApiError from '../../services/api/ApiError';
import {useApiMutation, type ApiMutation} from '../useApi';
import {useApp} from '../useScreenContext';

/** Success opens the account, and the router then leaves the signed-out screens. */
export function usePasswordSignIn<Name extends 'login' | 'register' | 'resetPassword'>(name: Name): ApiMutation<Name> {
    const {account} = useApp();
    return useApiMutation(name, {onSuccess: grant => account.accept(grant)});
}

/** A nonce works once, so every attempt runs the provider's whole flow. */
export function useSocialSignIn(): UseMutationResult<void, Error, SignInProvider> {
    const {account, device, guest} = useApp();
    return useMutation({
        mutationFn: async provider => {
            const proof = await device.socialSignIn.authorize(provider).catch(() => {
                throw new ApiError(
                    'unavailable',
                    `Couldn't sign in with ${provider.name}. Check your connection and try again.`,
                );
            });
            if (proof) {
                await account.accept(await guest.api('socialLogin', {provider: provider.id, ...proof}));
            }
        },
    });
}
