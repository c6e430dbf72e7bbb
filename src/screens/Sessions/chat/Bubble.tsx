import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {radii, spacing, TOUCH_TARGET} from '../../../styles/theme';

interface Props {
    text: string;
    senderName: string;
    look: 'theirs' | 'mine' | 'unsent';
    onPress(): void;
}

export default function Bubble({text, senderName, look, onPress}: Props): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={`${senderName}: ${text}`}
            accessibilityHint="Shows options for this message"
            onPress={onPress}
            onLongPress={onPress}
            style={[styles.bubble, styles[look]]}>
            <Text asTyped color={look === 'mine' ? 'onFill' : 'text'}>
                {text}
            </Text>
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    bubble: {
        maxWidth: '100%',
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.box,
    },
    theirs: {borderTopLeftRadius: spacing.xs, backgroundColor: colors.sunken},
    mine: {borderTopRightRadius: spacing.xs, backgroundColor: colors.primary},
    unsent: {borderTopRightRadius: spacing.xs, backgroundColor: colors.primarySoft},
}));
