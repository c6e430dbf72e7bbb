import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import ProfileForm from '../../components/forms/ProfileForm';
import Inset from '../../components/Inset';
import FormScreen from '../../components/shell/FormScreen';
import Text from '../../components/Text';
import {useMe} from '../../hooks/account/useMe';
import {useApp} from '../../hooks/useScreenContext';
import {spacing} from '../../styles/theme';

/** The router shows this until the account has a name. */
export default function AuthIntroduce(): ReactElement {
    const {account} = useApp();
    const {email} = useMe();
    return (
        <FormScreen>
            <Inset style={styles.welcome}>
                <Text role="heading" variant="display" centered>
                    Welcome!
                </Text>
                <Text color="muted" centered>
                    What should your friends call you?
                </Text>
            </Inset>
            <ProfileForm submitTitle="Continue" />
            <Inset style={styles.account}>
                {!!email && (
                    <Text variant="caption" color="muted" centered>
                        Signed in as {email}
                    </Text>
                )}
                <Button compact variant="plain" title="Sign out" onPress={() => account.signOut()} />
            </Inset>
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    welcome: {gap: spacing.xs, paddingTop: spacing.xxl, paddingBottom: spacing.lg},
    account: {flexGrow: 1, justifyContent: 'flex-end', gap: 0},
});
