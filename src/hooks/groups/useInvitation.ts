import {webLink, type Group} from '@noshnod/contract';
import {invitationText} from '../../entities/groups/groups';
import {useHandOff} from '../useHandOff';
import {useApp} from '../useScreenContext';

interface Invitation {
    linkTo(group: Group): string;
    copyCode(group: Group): void;
    share(group: Group): void;
}

/** The ways to pass a group's code on. */
export function useInvitation(): Invitation {
    const {device, toasts} = useApp();
    const handOff = useHandOff();
    const linkTo = ({inviteCode}: Group): string =>
        webLink(device.settings.serverUrl, {kind: 'join', code: inviteCode});
    return {
        linkTo,
        share: group => handOff.share(invitationText(group, linkTo(group))),
        copyCode({inviteCode}) {
            device.copyToClipboard(inviteCode);
            toasts.show({tone: 'info', title: 'Code copied'});
        },
    };
}
