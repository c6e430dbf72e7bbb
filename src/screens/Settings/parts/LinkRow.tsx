import type {ReactElement} from 'react';
import type {IconName} from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import {useHandOff} from '../../../hooks/useHandOff';

interface Props {
    icon: IconName;
    title: string;
    subtitle?: string;
    /** Without one, the row is only read. */
    url: string | null;
}

/** A row that leaves the app. */
export default function LinkRow({url, ...row}: Props): ReactElement {
    const {openLink} = useHandOff();
    return <ListRow {...row} indicator="external-link-alt" onPress={url ? () => openLink(url) : undefined} />;
}
