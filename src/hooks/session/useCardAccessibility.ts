import type {Restaurant} from '@noshnod/contract';
import type {ViewProps} from 'react-native';
import {speakPlace} from '../../entities/places/placeWords';
import {useUnits} from '../account/useMe';
import {useOpenStatus} from '../places/useOpenStatus';
import {useAnnouncement} from '../useAnnouncement';
import type {DeckActions} from './useDeck';

const CARD_ACTIONS = [
    {name: 'activate', label: 'Show details'},
    {name: 'like', label: 'Like'},
    {name: 'pass', label: 'Pass'},
    {name: 'hide', label: "Don't suggest again"},
];

/** Makes the whole stack one element that stands for the top card, so that a screen reader's focus survives each swipe. */
export function useCardAccessibility(
    place: Restaurant | undefined,
    plannedAt: string | null,
    actions: DeckActions,
): ViewProps {
    const units = useUnits();
    const status = useOpenStatus(place?.schedule ?? null, plannedAt);
    const label = place && speakPlace(place, units, status);
    useAnnouncement(label);
    if (!place) {
        return {};
    }
    const handlers: Record<string, () => void> = {
        activate: () => actions.open(place),
        like: () => actions.swipe(place, 'like'),
        pass: () => actions.swipe(place, 'pass'),
        hide: () => actions.hide(place),
    };
    return {
        accessible: true,
        role: 'group',
        'aria-label': label,
        accessibilityHint: 'Shows its details',
        accessibilityActions: CARD_ACTIONS,
        // iOS reports a double tap here, and Android as the `activate` action.
        onAccessibilityTap: handlers.activate,
        onAccessibilityAction: event => handlers[event.nativeEvent.actionName]?.(),
    };
}
