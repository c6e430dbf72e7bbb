import {ListItem} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** In place of the icon: an avatar or a picture. */
    leading?: ReactNode;
    /** Part of the row, before the chevron: a pill or a value. */
    detail?: ReactNode;
    /** Controls of their own, in place of the chevron. */
    actions?: ReactNode;
    isDestructive?: boolean;
    onPress?(): void;
    onLongPress?(): void;
}

/** A row of a plain list. It spans the screen, and brings its own side margins. */
export default function ListRow({
    title,
    subtitle,
    icon,
    leading,
    detail,
    actions,
    isDestructive,
    onPress,
    onLongPress,
}: Props): ReactElement {
    const content = (
        <>
            {leading ??
                (icon && (
                    <View style={styles.icon}>
                        <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />
                    </View>
                ))}
            <ListItem.Content style={styles.words}>
                <Text color={isDestructive ? 'error' : 'text'} numberOfLines={2} style={styles.title}>
                    {title}
                </Text>
                {!!subtitle && (
                    <Text variant="caption" color="muted">
                        {subtitle}
                    </Text>
                )}
            </ListItem.Content>
            {detail}
            {onPress && !actions && !isDestructive && <Icon name="chevron-right" size={13} color="outline" />}
        </>
    );
    return (
        <ListItem bottomDivider pad={0} containerStyle={styles.row}>
            {onPress || onLongPress ? (
                <Touchable onPress={() => onPress?.()} onLongPress={onLongPress} style={styles.main}>
                    {content}
                </Touchable>
            ) : (
                <View style={styles.main}>{content}</View>
            )}
            {actions ? <View style={styles.actions}>{actions}</View> : null}
        </ListItem>
    );
}

const styles = StyleSheet.create({
    row: {padding: 0, paddingHorizontal: spacing.lg, backgroundColor: 'transparent'},
    main: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: 56,
        paddingVertical: spacing.md,
    },
    icon: {width: spacing.xl, alignItems: 'center'},
    words: {alignItems: 'stretch'},
    title: {fontWeight: '500'},
    actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: spacing.sm},
});
