import type {Invitation} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Panel from '../../../components/Panel';
import PanelHeader from '../../../components/PanelHeader';
import {useEnterGroup} from '../../../hooks/groups/useEnterGroup';
import {useApiAction} from '../../../hooks/useApi';

interface Props {
    invitation: Invitation;
}

export default function InvitationCard({invitation: {groupId, groupName, inviteCode, inviter}}: Props): ReactElement {
    const joining = useApiAction('joinGroup', "Couldn't join", {onSuccess: useEnterGroup()});
    const declining = useApiAction('declineInvitation', "Couldn't decline");
    return (
        <Panel>
            <PanelHeader
                leading={<Avatar person={inviter} size={48} />}
                title={groupName}
                subtitle={`Invitation from ${inviter.displayName}`}
            />
            <ButtonRow>
                <Button
                    compact
                    variant="plain"
                    title="Decline"
                    label={`Decline ${groupName}`}
                    loading={declining.isPending}
                    disabled={joining.isPending}
                    onPress={() => declining.mutate({groupId})}
                />
                <Button
                    compact
                    variant="soft"
                    title="Join"
                    label={`Join ${groupName}`}
                    loading={joining.isPending}
                    disabled={declining.isPending}
                    onPress={() => joining.mutate({code: inviteCode})}
                />
            </ButtonRow>
        </Panel>
    );
}
