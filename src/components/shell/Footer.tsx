import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/theme';

interface Props {
    children: ReactNode;
}

/** A bar under a screen's scrolling part, which keeps the main action within a thumb's reach. */
export default function Footer({children}: Props): ReactElement {
    return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = makeStyles(({colors}) => ({
    footer: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        gap: spacing.sm,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.divider,
    },
}));
