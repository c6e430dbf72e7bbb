import type {Person} from '@noshnod/contract';
import type {ChatLine} from '../../entities/chat/chatLines';
import {useMe} from '../account/useMe';
import {useMenu} from '../useMenu';
import {useNavigation} from '../useNavigation';
import {useApp} from '../useScreenContext';

export function useMessageMenu(sessionId: string): (line: ChatLine, sender: Person) => void {
    const {device, toasts} = useApp();
    const me = useMe();
    const navigation = useNavigation();
    const showMenu = useMenu();
    const copy = (text: string): void => {
        device.copyToClipboard(text);
        toasts.show({tone: 'info', title: 'Message copied'});
    };
    return ({id, text}, person) => {
        const isFromOther = id !== null && person.id !== me.id;
        showMenu(isFromOther ? `Message from ${person.displayName}` : 'Your message', [
            {label: 'Copy', onPress: () => copy(text)},
            isFromOther && {
                label: 'Report',
                onPress: () => navigation.showModal('People/Report', {person, message: {sessionId, id, text}}),
            },
            isFromOther && {
                label: 'Block',
                isDestructive: true,
                onPress: () => navigation.showModal('People/Block', {person}),
            },
        ]);
    };
}
