import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {radii, spacing} from '../styles/theme';
import Touchable from './Touchable';

interface Props {
    children: ReactNode;
    /** Makes the whole panel one button, so it should then hold no others. */
    onPress?(): void;
}

/** An outlined box for something that stands apart from the lists around it. It brings its own margins. */
export default function Panel({children, onPress}: Props): ReactElement {
    const {panel} = useStyles();
    return onPress ? (
        <Touchable onPress={() => onPress()} style={panel}>
            {children}
        </Touchable>
    ) : (
        <View style={panel}>{children}</View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    panel: {
        marginHorizontal: spacing.lg,
        marginTop: spacing.sm,
        marginBottom: spacing.xs,
        padding: spacing.lg,
        gap: spacing.md,
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
}));
