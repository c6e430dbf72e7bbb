import type {Group} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {FlatList} from 'react-native';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import HintBox from '../../../components/HintBox';
import Inset from '../../../components/Inset';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import Footer from '../../../components/shell/Footer';
import Screen from '../../../components/shell/Screen';
import ScrollScreen from '../../../components/shell/ScrollScreen';
import {seatsLeft} from '../../../entities/groups/groups';
import {countOf} from '../../../entities/wording';
import {useFriendPicker} from '../../../hooks/groups/useFriendPicker';
import NobodyToInvite from './NobodyToInvite';

interface Props {
    group: Group;
}

export default function FriendPicker({group}: Props): ReactElement {
    const {friendships, invitable, picked, toggle, send, sending} = useFriendPicker(group);
    if (invitable.length === 0) {
        return (
            <ScrollScreen>
                <QueryView query={friendships}>
                    {({friends}) => <NobodyToInvite group={group} hasFriends={friends.length > 0} />}
                </QueryView>
            </ScrollScreen>
        );
    }
    const surplus = picked.length - seatsLeft(group);
    return (
        <Screen>
            <FlatList
                data={invitable}
                ListHeaderComponent={
                    <Inset>
                        <HintBox message="Each gets an invitation on their Home, and chooses whether to join." />
                    </Inset>
                }
                renderItem={({item: friend}) => (
                    <ListRow
                        title={friend.displayName}
                        leading={<Avatar person={friend} />}
                        isChecked={picked.includes(friend)}
                        onPress={() => toggle(friend)}
                    />
                )}
            />
            <Footer>
                {surplus > 0 && (
                    <HintBox tone="error" message={`The group has no room for so many. Pick ${surplus} fewer.`} />
                )}
                <ErrorNotice error={sending.error} />
                <Button
                    title={picked.length > 0 ? `Invite ${countOf(picked.length, 'friend')}` : 'Invite'}
                    disabled={picked.length === 0 || surplus > 0}
                    loading={sending.isPending}
                    onPress={send}
                />
            </Footer>
        </Screen>
    );
}
