import type {Restaurant, Swipe} from '@noshnod/contract';
import {useEffect, useMemo} from 'react';
import type {SessionView} from '../../entities/session/SessionView';
import {useNavigation} from '../useNavigation';
import {useApp} from '../useScreenContext';
import {useSessionActions} from './useSession';

export interface DeckActions {
    swipe(place: Restaurant, decision: Swipe['decision']): void;
    hide(place: Restaurant): void;
    open(place: Restaurant): void;
    undo(): void;
    /** Read when needed, so that the buttons need not render again for each card. */
    topCard(): Restaurant | undefined;
}

/** For a deck that is on the screen. The actions keep their identity, so that a swipe renders no card again. */
export function useDeck({session, cards}: SessionView): DeckActions {
    const {toasts} = useApp();
    const navigation = useNavigation();
    const actions = useSessionActions(session.id);
    const hasCards = cards.length > 0;
    useEffect(() => {
        if (hasCards) {
            actions.pinTopCards();
        }
    }, [actions, hasCards]);

    return useMemo(
        () => ({
            swipe: (place, decision) => actions.swipe(place.id, decision),
            hide: place => {
                void actions.hide(place.id);
                toasts.show({
                    tone: 'info',
                    title: 'Hidden from your decks',
                    body: `You can restore ${place.name} in Settings.`,
                });
            },
            open: restaurant => navigation.push('Restaurants/Show', {restaurant, sessionId: session.id}),
            undo: () => actions.undo(),
            topCard: () => actions.topCard(),
        }),
        [actions, navigation, toasts, session.id],
    );
}
