import type {Group} from '@noshnod/contract';
import {useNavigation} from '../useNavigation';

/** An `onSuccess` that closes any modal and shows the group over Home. The request stays pending until then. */
export function useEnterGroup(): (reply: {group: Group}) => Promise<void> {
    const {openInTab} = useNavigation();
    return ({group}) => openInTab('Home', [{name: 'Groups/Show', params: {groupId: group.id}}]);
}
