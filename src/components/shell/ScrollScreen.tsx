import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {spacing} from '../../styles/theme';
import Footer from './Footer';
import Screen from './Screen';

interface Props {
    children: ReactNode;
    /** Stays at the bottom. */
    footer?: ReactNode;
    onRefresh?(): Promise<unknown>;
}

export default function ScrollScreen({children, footer, onRefresh}: Props): ReactElement {
    const refreshControl = usePullToRefresh(onRefresh);
    return (
        <Screen>
            <ScrollView
                refreshControl={refreshControl}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {children}
            </ScrollView>
            {footer ? <Footer>{footer}</Footer> : null}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingTop: spacing.sm, paddingBottom: spacing.xl},
});
