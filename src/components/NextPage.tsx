import type {ReactElement} from 'react';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Inset from './Inset';

interface Props {
    title: string;
    isLoading: boolean;
    error: unknown;
    load(): void;
}

/** The end of a list that has more. Scrolling there loads it, and so does the button, after a failure too. */
export default function NextPage({title, isLoading, error, load}: Props): ReactElement {
    return (
        <Inset>
            <ErrorNotice error={error} />
            <Button compact variant="plain" title={title} loading={isLoading} onPress={load} />
        </Inset>
    );
}
