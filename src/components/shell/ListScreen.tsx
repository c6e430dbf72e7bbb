import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, type FlatListProps} from 'react-native';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {spacing} from '../../styles/theme';
import HintBox from '../HintBox';
import Inset from '../Inset';
import QueryView from '../QueryView';
import Screen from './Screen';

interface Props<Item> extends Pick<FlatListProps<Item>, 'renderItem' | 'onEndReached' | 'ListFooterComponent'> {
    query: {data: Item[] | undefined; error: unknown; refetch(): Promise<unknown>};
    whenEmpty: ReactNode;
    /** Shown above the items, when there are any. */
    hint?: string;
}

/** A screen that is one query's list, with pull to refresh and its loading, error and empty states. */
export default function ListScreen<Item extends {id: string}>({
    query,
    whenEmpty,
    hint,
    ...list
}: Props<Item>): ReactElement {
    const refreshControl = usePullToRefresh(query.refetch);
    return (
        <Screen>
            <FlatList
                data={query.data}
                ListHeaderComponent={
                    hint && query.data?.length ? (
                        <Inset>
                            <HintBox message={hint} />
                        </Inset>
                    ) : null
                }
                ListEmptyComponent={<QueryView query={query}>{() => whenEmpty}</QueryView>}
                refreshControl={refreshControl}
                contentContainerStyle={styles.content}
                {...list}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {paddingTop: spacing.sm, paddingBottom: spacing.xl},
});
