import {ActionSheetProvider} from '@expo/react-native-action-sheet';
import {ThemeProvider} from '@rneui/themed';
import {QueryClientProvider} from '@tanstack/react-query';
import {createElement, useState, type ComponentType, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {ScreenHostProps} from '../../definitions/Navigator';
import {useObserved} from '../../hooks/useObserved';
import {ScreenContext} from '../../hooks/useScreenContext';
import type {App} from '../../services/createApp';
import {themes} from '../../styles/theme';
import ConfirmProvider from './ConfirmProvider';
import CrashFallback from './CrashFallback';
import ToastStack from './ToastStack';

interface Props extends ScreenHostProps {
    app: App;
    /** The navigator has already matched `params` to it. */
    screen: unknown;
}

/** Each screen is a React root of its own, so each gets the providers from here. */
export default function ScreenHost({app, screen, screenId, params}: Props): ReactElement {
    const [surroundings] = useState(() => ({app, screenId, scope: app.account.state.getState().scope}));
    const scheme = useObserved(app.device.colorScheme);
    return (
        <ScreenContext value={surroundings}>
            <QueryClientProvider client={surroundings.scope?.queries.client ?? app.guest.queryClient}>
                <ThemeProvider theme={themes[scheme]}>
                    <SafeAreaProvider>
                        <KeyboardProvider statusBarTranslucent navigationBarTranslucent preserveEdgeToEdge>
                            <ActionSheetProvider>
                                <GestureHandlerRootView style={styles.root}>
                                    <ErrorBoundary
                                        FallbackComponent={CrashFallback}
                                        onError={error => app.device.crashReports.report(error as Error)}>
                                        <ConfirmProvider>
                                            {createElement(screen as ComponentType, params)}
                                        </ConfirmProvider>
                                        <ToastStack />
                                    </ErrorBoundary>
                                </GestureHandlerRootView>
                            </ActionSheetProvider>
                        </KeyboardProvider>
                    </SafeAreaProvider>
                </ThemeProvider>
            </QueryClientProvider>
        </ScreenContext>
    );
}

const styles = StyleSheet.create({
    root: {flex: 1},
});
