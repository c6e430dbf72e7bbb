import type {ReactElement} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import SectionTitle from '../../components/SectionTitle';
import Screen from '../../components/shell/Screen';
import {friendSections} from '../../entities/friends';
import {useFriends} from '../../hooks/people/useFriends';
import {usePersonMenu} from '../../hooks/people/usePersonMenu';
import {useNavigation} from '../../hooks/useNavigation';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useTopBarButton} from '../../hooks/useTopBar';
import {spacing} from '../../styles/theme';
import PersonRow from './parts/PersonRow';

export default function FriendsList(): ReactElement {
    const navigation = useNavigation();
    const friendships = useFriends();
    const refreshControl = usePullToRefresh(friendships.refetch);
    const showPersonMenu = usePersonMenu();
    const search = (): void => navigation.push('Friends/Search', {});
    useTopBarButton({label: 'Find friends', icon: 'user-plus'}, search);
    return (
        <Screen>
            <SectionList
                sections={friendships.data ? friendSections(friendships.data) : []}
                renderSectionHeader={({section}) => <SectionTitle>{section.title}</SectionTitle>}
                renderItem={({item, section}) => (
                    <PersonRow person={item} relation={section.key} onPress={showPersonMenu} />
                )}
                ListEmptyComponent={
                    <QueryView query={friendships}>
                        {() => (
                            <EmptyState
                                icon="user-friends"
                                title="No friends yet"
                                message="Add the people you eat with, then invite them to any group in a tap.">
                                <Button title="Find a friend" icon="search" onPress={search} />
                            </EmptyState>
                        )}
                    </QueryView>
                }
                stickySectionHeadersEnabled={false}
                refreshControl={refreshControl}
                contentContainerStyle={styles.content}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {paddingTop: spacing.sm, paddingBottom: spacing.xl},
});
