import {isActiveHost} from '../../entities/session/roster';
import type {SessionView} from '../../entities/session/SessionView';
import {useMenu} from '../useMenu';
import {useNavigation} from '../useNavigation';
import {useTitle, useTopBarButton} from '../useTopBar';
import {useEndSession} from './useEndSession';

const PEOPLE_BUTTON = {label: 'People', icon: 'users'} as const;
const HOST_BUTTON = {label: 'Session options', icon: 'ellipsis-h'} as const;

/** The group's name, and a button for People. The host's is a menu, which can also end the session. */
export function useSessionTopBar(sessionId: string, view: SessionView | null): void {
    const navigation = useNavigation();
    const showMenu = useMenu();
    const endSession = useEndSession();
    const isHost = !!view && isActiveHost(view);
    const showPeople = (): void => navigation.push('Sessions/People', {sessionId});
    const showHostMenu = (): void =>
        showMenu(undefined, [
            {label: 'People', onPress: showPeople},
            {label: 'End session', isDestructive: true, onPress: () => endSession(sessionId)},
        ]);
    useTitle(view?.session.groupName);
    useTopBarButton(view && (isHost ? HOST_BUTTON : PEOPLE_BUTTON), isHost ? showHostMenu : showPeople);
}
