import type {ReactNode} from 'react';
import {explain, isTemporary} from '../services/api/ApiError';
import Button from './Button';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

interface Props<Data> {
    query: {data: Data | undefined; error: unknown; refetch(): unknown};
    children(data: Data): ReactNode;
}

/** Shows whatever data there is, however old. Without any, it shows a spinner or the error. */
export default function QueryView<Data>({query, children}: Props<Data>): ReactNode {
    if (query.data !== undefined) {
        return children(query.data);
    }
    if (!query.error) {
        return <Spinner />;
    }
    return (
        <EmptyState icon="exclamation-circle" title="Couldn't load this" message={explain(query.error)}>
            {isTemporary(query.error) && <Button title="Retry" icon="redo" onPress={query.refetch} />}
        </EmptyState>
    );
}
