import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Panel from '../../components/Panel';
import PanelHeader from '../../components/PanelHeader';
import SectionTitle from '../../components/SectionTitle';
import ScrollScreen from '../../components/shell/ScrollScreen';
import Text from '../../components/Text';
import {useMe} from '../../hooks/account/useMe';
import {useSignOut} from '../../hooks/account/useSignOut';
import {useNavigation} from '../../hooks/useNavigation';
import {useDevice} from '../../hooks/useScreenContext';
import {spacing} from '../../styles/theme';
import NotificationsRow from './parts/NotificationsRow';
import UnitsRow from './parts/UnitsRow';

export default function SettingsShow(): ReactElement {
    const me = useMe();
    const {appVersion} = useDevice().info;
    const {push, showModal} = useNavigation();
    const signOut = useSignOut();
    return (
        <ScrollScreen>
            <Panel>
                <PanelHeader
                    leading={<Avatar person={me} size={56} />}
                    title={me.displayName ?? ''}
                    subtitle={me.email ?? 'Signed in through your provider'}
                />
                <Button compact variant="soft" title="Edit profile" onPress={() => showModal('Settings/Profile', {})} />
            </Panel>

            <SectionTitle>Preferences</SectionTitle>
            <UnitsRow />
            <NotificationsRow />
            <ListRow icon="eye-slash" title="Hidden restaurants" onPress={() => push('Settings/Hidden', {})} />
            <ListRow icon="ban" title="Blocked people" onPress={() => push('Settings/Blocked', {})} />

            <SectionTitle>Account</SectionTitle>
            {me.hasPassword && (
                <ListRow icon="key" title="Change password" onPress={() => showModal('Settings/Password', {})} />
            )}
            <ListRow
                icon="trash-alt"
                title="Delete my account"
                onPress={() => showModal('Settings/DeleteAccount', {})}
            />
            <ListRow icon="info-circle" title="About, privacy and credits" onPress={() => push('Settings/About', {})} />
            <ListRow icon="sign-out-alt" title="Sign out" isDestructive onPress={signOut} />

            <Text variant="caption" color="muted" centered style={styles.version}>
                Version {appVersion}
            </Text>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    version: {paddingTop: spacing.xl},
});
