import type {SessionSetup} from '@noshnod/contract';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Destination, ScreenParams} from '../../definitions/Screens';
import {activeSessionOf, memberName} from '../../entities/groups/groups';
import ApiError from '../../services/api/ApiError';
import {useNavigation} from '../useNavigation';
import {useAccountScope, useApp} from '../useScreenContext';

/** Starts or edits a session, and opens it. A host who loses the race to start is taken to the session that won. */
export function useStartSession({
    groupId,
    editSessionId,
    replacesSessionId,
}: ScreenParams['Sessions/Setup']): UseMutationResult<void, Error, SessionSetup> {
    const {api, change, user} = useAccountScope();
    const {toasts} = useApp();
    const navigation = useNavigation();
    const group: Destination = {name: 'Groups/Show', params: {groupId}};
    const open = (sessionId: string): Promise<void> =>
        navigation.openInTab('Home', [group, {name: 'Sessions/Show', params: {sessionId}}]);

    const start = async (setup: SessionSetup): Promise<void> => {
        const {snapshot} = await (editSessionId
            ? change('editSession', {...setup, sessionId: editSessionId})
            : change('startSession', {...setup, groupId, replaces: replacesSessionId}));
        await open(snapshot.session.id);
    };

    const openWinner = async (error: unknown): Promise<void> => {
        const hasLost = error instanceof ApiError && error.code === 'session_active';
        const current = hasLost && (await api('listGroups', {})).groups.find(({id}) => id === groupId);
        const winner = current && activeSessionOf(current);
        if (!winner) {
            throw error;
        }
        const userId = user.getState().id;
        const starter = winner.hostId === userId ? 'You' : memberName(current, winner.hostId);
        toasts.show({tone: 'info', title: `${starter} already started a session`});
        await (winner.participantIds.includes(userId) ? open(winner.id) : navigation.openInTab('Home', [group]));
    };

    return useMutation({mutationFn: setup => start(setup).catch(openWinner)});
}
