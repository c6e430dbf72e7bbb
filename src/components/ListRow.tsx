import {ListItem} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import CheckMark from './CheckMark';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
    title: string;
    subtitle?: string;
    /** A pill under the title, where it takes no room from a long one. */
    badge?: ReactNode;
    icon?: IconName;
    /** In place of the icon: an avatar or a picture. */
    leading?: ReactNode;
    /** Part of the row, before the chevron: a pill or a value. */
    detail?: ReactNode;
    /** Controls of their own, in place of the chevron. */
    actions?: ReactNode;
    /** In place of the chevron, for a row that opens a menu or acts at once. */
    indicator?: IconName | null;
    /** Controls on a line of their own, under the row. */
    below?: ReactNode;
    /** Makes the row a checkbox. */
    isChecked?: boolean;
    isDestructive?: boolean;
    onPress?(): void;
    onLongPress?(): void;
}

/** A row of a plain list. It spans the screen, and brings its own side margins. */
export default function ListRow({
    title,
    subtitle,
    badge,
    icon,
    leading,
    detail,
    actions,
    below,
    isChecked,
    isDestructive,
    indicator = isDestructive ? null : 'chevron-right',
    onPress,
    onLongPress,
}: Props): ReactElement {
    const isCheckbox = isChecked !== undefined;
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
                {badge ? <View style={styles.badge}>{badge}</View> : null}
            </ListItem.Content>
            {detail}
            {isCheckbox && <CheckMark isChecked={isChecked} />}
            {onPress && indicator && !actions && !isCheckbox && <Icon name={indicator} size={13} color="outline" />}
        </>
    );
    return (
        <ListItem bottomDivider pad={0} containerStyle={styles.row}>
            <View style={styles.line}>
                {onPress || onLongPress ? (
                    <Touchable
                        role={isCheckbox ? 'checkbox' : 'button'}
                        aria-checked={isChecked}
                        onPress={() => onPress?.()}
                        onLongPress={onLongPress}
                        style={styles.main}>
                        {content}
                    </Touchable>
                ) : (
                    <View style={styles.main}>{content}</View>
                )}
                {actions ? <View style={styles.actions}>{actions}</View> : null}
            </View>
            {below ? <View style={styles.below}>{below}</View> : null}
        </ListItem>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'column',
        alignItems: 'stretch',
        padding: 0,
        paddingHorizontal: spacing.lg,
        backgroundColor: 'transparent',
    },
    line: {flexDirection: 'row', alignItems: 'center'},
    below: {paddingBottom: spacing.md},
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
    // A name in a right-to-left script stays beside its picture.
    title: {fontWeight: '500', textAlign: 'left'},
    badge: {flexDirection: 'row', marginTop: 2},
    actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: spacing.sm},
});
