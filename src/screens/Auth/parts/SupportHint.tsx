import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import HintBox from '../../../components/HintBox';
import {supportLink} from '../../../entities/supportLink';
import {useServerConfig} from '../../../hooks/account/useServerConfig';
import {useHandOff} from '../../../hooks/useHandOff';

export default function SupportHint(): ReactElement {
    const contact = useServerConfig().data?.supportContact ?? 'support';
    const {openLink} = useHandOff();
    const link = supportLink(contact, 'Noshnod password reset');
    return (
        <HintBox
            icon="key"
            message={`Ask ${contact} for a one-time code. They'll send it to your account's email address.`}>
            {!!link && <Button compact variant="plain" title="Ask for a code" onPress={() => openLink(link)} />}
        </HintBox>
    );
}
