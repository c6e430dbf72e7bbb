import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';

interface Props {
    children: ReactNode;
}

/** Buttons that share a line, and stack when their titles no longer fit on it. */
export default function ButtonRow({children}: Props): ReactElement {
    return (
        <View style={styles.row}>
            {Children.map(children, button => button && <View style={styles.cell}>{button}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    cell: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
