import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {spacing} from '../../../styles/theme';

interface Props {
    text: string;
}

/** What the host wrote in Setup. */
export default memo(function Note({text}: Props): ReactElement {
    return (
        <View style={styles.note}>
            <Icon name="quote-left" size={12} color="primary" />
            <Text asTyped variant="caption" style={styles.text}>
                {text}
            </Text>
        </View>
    );
});

const styles = StyleSheet.create({
    note: {
        flexDirection: 'row',
        alignItems: 'baseline',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.sm,
    },
    text: {flexShrink: 1},
});
