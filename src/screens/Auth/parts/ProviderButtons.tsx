import type {SignInProvider} from '@noshnod/contract';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Inset from '../../../components/Inset';
import Text from '../../../components/Text';
import {useSocialSignIn} from '../../../hooks/account/useSignIn';
import {spacing} from '../../../styles/theme';

interface Props {
    providers: SignInProvider[];
}

export default function ProviderButtons({providers}: Props): ReactElement | null {
    const styles = useStyles();
    const {mutate: signIn, variables: chosen, isPending, error} = useSocialSignIn();
    if (providers.length === 0) {
        return null;
    }
    return (
        <Inset>
            <View style={styles.separator}>
                <View style={styles.line} />
                <Text variant="caption" color="muted">
                    or
                </Text>
                <View style={styles.line} />
            </View>
            {providers.map(provider => (
                <Button
                    key={provider.id}
                    variant="soft"
                    title={`Continue with ${provider.name}`}
                    loading={isPending && provider.id === chosen.id}
                    disabled={isPending && provider.id !== chosen.id}
                    onPress={() => signIn(provider)}
                />
            ))}
            <ErrorNotice error={error} onRetry={() => chosen && signIn(chosen)} />
        </Inset>
    );
}

const useStyles = makeStyles(({colors}) => ({
    separator: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    line: {flex: 1, height: 1, backgroundColor: colors.divider},
}));
