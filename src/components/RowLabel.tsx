import {ListItem} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import Icon, {type IconName} from './Icon';
import Text from './Text';

export interface Props {
    title: string;
    subtitle?: string;
    /** A pill under the title, where it takes no room from a long one. */
    badge?: ReactNode;
    icon?: IconName;
    /** In place of the icon: an avatar or a picture. */
    leading?: ReactNode;
    isDestructive?: boolean;
}

/** The picture and the words that a ListRow starts with. */
export default function RowLabel({title, subtitle, badge, icon, leading, isDestructive}: Props): ReactElement {
    return (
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
        </>
    );
}

const styles = StyleSheet.create({
    icon: {width: spacing.xl, alignItems: 'center'},
    words: {alignItems: 'stretch'},
    title: {fontWeight: '500'},
    badge: {flexDirection: 'row', marginTop: 2},
});
