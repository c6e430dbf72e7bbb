import type {Group, Person} from '@noshnod/contract';
import {describeLeaving} from '../../entities/groups/groups';
import {useMe} from '../account/useMe';
import {useApiAction} from '../useApi';
import {useConfirm} from '../useConfirm';

interface GroupActions {
    leave(group: Group): Promise<void>;
    removeMember(group: Group, member: Person): Promise<void>;
    regenerateCode(group: Group): Promise<void>;
    /** The socket may take the group away before the request is answered. */
    isLeaving: boolean;
}

const OLD_CODE_ENDS = 'The current code, its links and any waiting invitations will stop working.';

/** What cannot be undone in a group. Each asks first, and shows its own failure. */
export function useGroupActions(onLeft?: () => void): GroupActions {
    const me = useMe();
    const confirm = useConfirm();
    const leaving = useApiAction('leaveGroup', "Couldn't leave the group", {onSuccess: () => onLeft?.()});
    const removal = useApiAction('removeMember', "Couldn't remove them");
    const regeneration = useApiAction('regenerateCode', "Couldn't regenerate the code");

    const offerNewCode = async (group: Group, title: string, message: string): Promise<void> => {
        if (await confirm({title, message, confirmLabel: 'Regenerate', cancelLabel: 'Keep the code'})) {
            regeneration.mutate({groupId: group.id});
        }
    };

    return {
        isLeaving: leaving.isPending || leaving.isSuccess,
        regenerateCode: group => offerNewCode(group, 'Regenerate the code?', OLD_CODE_ENDS),

        async leave(group) {
            const question = {title: `Leave ${group.name}?`, message: describeLeaving(group, me.id)};
            if (await confirm({...question, confirmLabel: 'Leave', isDestructive: true})) {
                leaving.mutate({groupId: group.id});
            }
        },

        async removeMember(group, {id, displayName}) {
            const question = {
                title: `Remove ${displayName}?`,
                message: `They'll lose ${group.name} and its history. Only your invitation, through Add friends, lets them back in.`,
            };
            const onSuccess = (): Promise<void> =>
                offerNewCode(group, 'Regenerate the code too?', `${displayName} could pass it on. ${OLD_CODE_ENDS}`);
            if (await confirm({...question, confirmLabel: 'Remove', isDestructive: true})) {
                removal.mutate({groupId: group.id, userId: id}, {onSuccess});
            }
        },
    };
}
