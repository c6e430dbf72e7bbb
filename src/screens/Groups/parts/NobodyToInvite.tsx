import type {Group} from '@noshnod/contract';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import {useInvitation} from '../../../hooks/groups/useInvitation';
import {useNavigation} from '../../../hooks/useNavigation';

interface Props {
    group: Group;
    hasFriends: boolean;
}

export default function NobodyToInvite({group, hasFriends}: Props): ReactElement {
    const navigation = useNavigation();
    const invitation = useInvitation();
    return (
        <EmptyState
            icon="user-friends"
            title={hasFriends ? 'All your friends are in this group' : 'No friends yet'}
            message="Anyone can join with the code, friend or not.">
            <Button title="Share invitation" icon="share-alt" onPress={() => invitation.share(group)} />
            <Button title="Find a friend" variant="plain" onPress={() => navigation.push('Friends/Search', {})} />
        </EmptyState>
    );
}
