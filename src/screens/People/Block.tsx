import type {ReactElement} from 'react';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Points, {type Point} from '../../components/Points';
import ScrollScreen from '../../components/shell/ScrollScreen';
import type {ScreenParams} from '../../definitions/Screens';
import {useGroups} from '../../hooks/groups/useGroups';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useApiMutation, useApiQuery} from '../../hooks/useApi';
import {useCancelLabel} from '../../hooks/useTopBar';
import PersonHeader from './parts/PersonHeader';
import SharedGroups from './parts/SharedGroups';

type Props = ScreenParams['People/Block'];

const EFFECTS: Point[] = [
    ['comment-slash', "You won't see their messages, notes or photo, or get their notifications."],
    ['user-slash', "You won't be friends, and they can't send you requests or invitations."],
    ['search', "You won't find each other in search."],
];

export default function PeopleBlock({person}: Props): ReactElement {
    const isPerson = ({id}: {id: string}): boolean => id === person.id;
    const sharedGroups = useGroups().data?.filter(group => group.members.some(isPerson)) ?? [];
    const isListed = useApiQuery('listBlocks', {}).data?.blocked.some(isPerson);
    const blocking = useApiMutation('block');
    const isBlocked = blocking.isSuccess || isListed;
    const title = isBlocked ? `${person.displayName} is blocked` : `Block ${person.displayName}?`;
    useAnnouncement(title);
    useCancelLabel(isBlocked ? 'Done' : undefined);
    const question = (
        <>
            <ErrorNotice error={blocking.error} />
            <Button
                title="Block"
                tone="error"
                loading={blocking.isPending}
                onPress={() => blocking.mutate({userId: person.id})}
            />
        </>
    );
    return (
        <ScrollScreen footer={!isBlocked && question}>
            <PersonHeader
                person={person}
                title={title}
                subtitle="They won't be told. You can unblock them in Settings."
            />
            <Points points={EFFECTS} />
            <SharedGroups person={person} groups={sharedGroups} />
        </ScrollScreen>
    );
}
