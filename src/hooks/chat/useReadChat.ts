import {useEffect} from 'react';
import {unreadCount} from '../../entities/chat/messages';
import {findPerson} from '../../entities/session/roster';
import type {SessionView} from '../../entities/session/SessionView';
import {useSessionActions} from '../session/useSession';
import {useAnnouncement} from '../useAnnouncement';
import {useIsInFront} from '../useInFront';

/** While the user is looking, marks messages as read and has a screen reader say the newest. */
export function useReadChat(view: SessionView): void {
    const actions = useSessionActions(view.session.id);
    const newest = useIsInFront() && unreadCount(view) > 0 ? view.messages.at(-1) : undefined;
    useAnnouncement(newest && `${findPerson(view, newest.senderId).displayName}: ${newest.text}`);
    useEffect(() => {
        if (newest) {
            actions.markChatRead();
        }
    }, [actions, newest]);
}
