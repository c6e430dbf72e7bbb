import {countOf} from '../../entities/wording';
import {useConfirm} from '../useConfirm';
import {useWaitingCount} from '../useConnection';
import {useApp} from '../useScreenContext';

/** Asks first, and warns of what has not been sent. */
export function useSignOut(): () => Promise<void> {
    const {account} = useApp();
    const confirm = useConfirm();
    const waiting = useWaitingCount();
    const unsent = countOf(waiting, 'unsent swipe or message', 'unsent swipes or messages');
    const message =
        waiting > 0
            ? `You'll lose ${unsent}. Get back online first to send everything.`
            : 'Your groups and history will be here when you sign back in.';
    return async () => {
        const confirmLabel = waiting > 0 ? 'Sign out anyway' : 'Sign out';
        if (await confirm({title: 'Sign out?', message, confirmLabel, isDestructive: true})) {
            await account.signOut();
        }
    };
}
