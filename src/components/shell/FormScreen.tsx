import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {spacing} from '../../styles/theme';
import Footer from './Footer';
import Screen from './Screen';

interface Props {
    children: ReactNode;
    /** Stays at the bottom, where the keyboard covers it. A short form puts its button after its fields instead. */
    footer?: ReactNode;
}

// Room under the focused field for its error and the button that follows.
const ROOM_ABOVE_KEYBOARD = 120;

/** A scrolling screen that keeps the focused field clear of the keyboard. */
export default function FormScreen({children, footer}: Props): ReactElement {
    return (
        <Screen>
            <KeyboardAwareScrollView
                bottomOffset={ROOM_ABOVE_KEYBOARD}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {children}
            </KeyboardAwareScrollView>
            {footer ? <Footer>{footer}</Footer> : null}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingTop: spacing.sm, paddingBottom: spacing.xl},
});
