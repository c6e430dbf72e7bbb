import type {ReactElement} from 'react';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {explain, isTemporary} from '../services/api/ApiError';
import Button from './Button';
import HintBox from './HintBox';

interface Props {
    error: unknown;
    /** Offered only where trying again could help. */
    onRetry?(): void;
}

/** Shows nothing while there is no error. */
export default function ErrorNotice({error, onRetry}: Props): ReactElement | null {
    const message = error ? explain(error) : undefined;
    useAnnouncement(message);
    if (!message) {
        return null;
    }
    return (
        <HintBox tone="error" icon="exclamation-circle" message={message}>
            {onRetry && isTemporary(error) && (
                <Button compact variant="plain" tone="error" icon="redo" title="Retry" onPress={onRetry} />
            )}
        </HintBox>
    );
}
