import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useColors} from './useColors';

/** A list's `refreshControl`. It spins for a pull only, never for a refetch in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
    const {primary, surface} = useColors();
    const [isRefreshing, setIsRefreshing] = useState(false);
    if (!refresh) {
        return undefined;
    }
    const onRefresh = (): void => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
    };
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={primary}
            colors={[primary]}
            progressBackgroundColor={surface}
        />
    );
}
