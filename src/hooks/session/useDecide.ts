import type {Restaurant} from '@noshnod/contract';
import {useCallback} from 'react';
import type {SessionView} from '../../entities/session/SessionView';
import {useApiAction} from '../useApi';
import {useConfirm} from '../useConfirm';

interface Decide {
    choose(place: Restaurant): Promise<void>;
    draw(): Promise<void>;
    isPending: boolean;
}

/** The host's two ways to one place. Each asks first, because it notifies everyone and starts the last hour. */
export function useDecide({session, matches}: SessionView): Decide {
    const confirm = useConfirm();
    const {mutate: decide, isPending} = useApiAction('decide', "Couldn't choose that place");
    const draw = useApiAction('drawDecision', "Couldn't pick a place");
    const effect = session.decision
        ? 'Everyone will be told of the change.'
        : 'Everyone will be told, and the session will end in an hour.';
    const pool = matches.length > 0 ? 'your matches' : 'the most liked places';
    return {
        isPending: isPending || draw.isPending,
        choose: useCallback(
            async place => {
                if (await confirm({title: `Go to ${place.name}?`, message: effect, confirmLabel: "Let's go"})) {
                    decide({sessionId: session.id, restaurantId: place.id});
                }
            },
            [confirm, effect, decide, session.id],
        ),
        draw: async () => {
            const message = `Noshnod will draw one of ${pool}. ${effect}`;
            if (await confirm({title: 'Leave it to chance?', message, confirmLabel: 'Pick one'})) {
                draw.mutate({sessionId: session.id});
            }
        },
    };
}
