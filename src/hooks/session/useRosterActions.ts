import {webLink} from '@noshnod/contract';
import {namesOf} from '../../entities/session/roster';
import type {SessionView} from '../../entities/session/SessionView';
import {describeAdding} from '../../entities/session/sessionWords';
import {useApiAction} from '../useApi';
import {useConfirm} from '../useConfirm';
import {useHandOff} from '../useHandOff';
import {useDevice} from '../useScreenContext';

export interface RosterActions {
    remind(): void;
    add(userIds: string[]): Promise<void>;
    drop(userIds: string[]): Promise<void>;
    countAgain(userId: string): void;
    takeOver(): Promise<void>;
}

export function useRosterActions(view: SessionView): RosterActions {
    const {id: sessionId, groupName, hostId} = view.session;
    const {serverUrl} = useDevice().settings;
    const {share} = useHandOff();
    const confirm = useConfirm();
    const add = useApiAction('addParticipants', "Couldn't add them");
    const drop = useApiAction('dropParticipants', "Couldn't go on without them");
    const countAgain = useApiAction('countAgain', "Couldn't count them again");
    const takeOver = useApiAction('takeOver', "Couldn't take over");
    return {
        remind: () => {
            const link = webLink(serverUrl, {kind: 'session', sessionId});
            share(`“${groupName}” is picking where to eat, and we're waiting for you.\n${link}`);
        },
        add: async userIds => {
            const title = `Add ${namesOf(view, userIds)}?`;
            if (await confirm({title, message: describeAdding(view, userIds), confirmLabel: 'Add to session'})) {
                add.mutate({sessionId, userIds});
            }
        },
        drop: async userIds => {
            const title = `Go on without ${namesOf(view, userIds)}?`;
            const message =
                'They may only be offline. They will stop counting toward matches, but keep the chat and the ' +
                'decision. You can count them again later.';
            if (await confirm({title, message, confirmLabel: 'Go on', cancelLabel: 'Keep waiting'})) {
                drop.mutate({sessionId, userIds});
            }
        },
        countAgain: userId => countAgain.mutate({sessionId, userIds: [userId]}),
        takeOver: async () => {
            const message = `You will choose the place instead of ${namesOf(view, [hostId])}. Everyone will be told.`;
            if (await confirm({title: 'Take over as host?', message, confirmLabel: 'Take over'})) {
                takeOver.mutate({sessionId});
            }
        },
    };
}
