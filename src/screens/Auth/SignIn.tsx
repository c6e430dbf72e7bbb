import type {ReactElement} from 'react';
import Button from '../../components/Button';
import HintBox from '../../components/HintBox';
import Inset from '../../components/Inset';
import FormScreen from '../../components/shell/FormScreen';
import {useServerConfig} from '../../hooks/account/useServerConfig';
import Brand from './parts/Brand';
import CredentialsForm from './parts/CredentialsForm';
import ProviderButtons from './parts/ProviderButtons';
import SignInHints from './parts/SignInHints';
import SmallPrint from './parts/SmallPrint';

export default function AuthSignIn(): ReactElement {
    const {data: config, isLoadingError, refetch} = useServerConfig();
    return (
        <FormScreen>
            <Brand />
            <SignInHints />
            <CredentialsForm offersReset={!!config?.supportContact} />
            {config && <ProviderButtons providers={config.providers} />}
            {isLoadingError && (
                <Inset>
                    <HintBox message="Couldn't check for other ways to sign in.">
                        <Button compact variant="plain" icon="redo" title="Check again" onPress={refetch} />
                    </HintBox>
                </Inset>
            )}
            <SmallPrint />
        </FormScreen>
    );
}
