import type {ReactElement} from 'react';
import HintBox from '../../../components/HintBox';
import Inset from '../../../components/Inset';
import {useObserved} from '../../../hooks/useObserved';
import {useApp} from '../../../hooks/useScreenContext';

const FOR_INVITATION = "You're invited to a group. Sign in or create an account to join it.";
const FOR_SESSION = 'Sign in to open your session.';

/** Why the user is here: a sign-out that they did not choose, or a link that is waiting for them. */
export default function SignInHints(): ReactElement | null {
    const {account, router} = useApp();
    const state = useObserved(account.state);
    const waiting = useObserved(router.waiting);
    const reason = state.status === 'signedOut' && state.reason;
    if (!reason && !waiting) {
        return null;
    }
    return (
        <Inset>
            {!!reason && <HintBox icon="sign-out-alt" message={reason} />}
            {waiting && (
                <HintBox
                    tone="primary"
                    icon="envelope-open-text"
                    message={waiting.name === 'Groups/Join' ? FOR_INVITATION : FOR_SESSION}
                />
            )}
        </Inset>
    );
}
