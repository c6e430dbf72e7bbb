import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useNavigation} from '../../hooks/useNavigation';
import {useScreenContext} from '../../hooks/useScreenContext';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ScrollScreen from './ScrollScreen';

export default function CrashFallback({resetErrorBoundary}: FallbackProps): ReactElement {
    const {scope} = useScreenContext();
    const navigation = useNavigation();
    return (
        <ScrollScreen>
            <EmptyState
                icon="exclamation-triangle"
                title="Something went wrong"
                message="This screen ran into a problem. Your swipes and messages are safe.">
                <Button title="Try again" onPress={resetErrorBoundary} />
                {scope && (
                    <Button title="Go to Home" variant="plain" onPress={() => navigation.openInTab('Home', [])} />
                )}
            </EmptyState>
        </ScrollScreen>
    );
}
