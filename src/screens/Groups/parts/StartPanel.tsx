import type {Group} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import Panel from '../../../components/Panel';
import PanelHeader from '../../../components/PanelHeader';
import {useNavigation} from '../../../hooks/useNavigation';

interface Props {
    group: Group;
}

export default function StartPanel({group}: Props): ReactElement {
    const navigation = useNavigation();
    return (
        <Panel>
            <PanelHeader
                title="Where shall we eat?"
                subtitle={
                    group.members.length > 1
                        ? 'Swipe at your own pace. Places that you all like become matches.'
                        : "It's just you so far. Share the code first, or start now and add the others as they join."
                }
            />
            <Button
                title="Start session"
                icon="utensils"
                onPress={() => navigation.showModal('Sessions/Setup', {groupId: group.id})}
            />
        </Panel>
    );
}
