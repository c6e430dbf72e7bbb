import type {ReactElement} from 'react';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useHandOff} from '../hooks/useHandOff';
import Button from './Button';
import HintBox from './HintBox';

interface Props {
    message: string;
}

/** Explains a denied permission, which only the system's settings can grant. */
export default function PermissionNotice({message}: Props): ReactElement {
    const {openSystemSettings} = useHandOff();
    useAnnouncement(message);
    return (
        <HintBox message={message}>
            <Button compact variant="plain" title="Open phone settings" onPress={openSystemSettings} />
        </HintBox>
    );
}
