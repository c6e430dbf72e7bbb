import {ListItem} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../styles/theme';
import Button, {type Props as ButtonProps} from './Button';
import CheckMark from './CheckMark';
import Icon, {type IconName} from './Icon';
import RowLabel, {type Props as RowLabelProps} from './RowLabel';
import Touchable from './Touchable';

interface Props extends RowLabelProps {
    /** Part of the row, before the chevron: a pill or a value. */
    detail?: ReactNode;
    /** Controls of their own, in place of the chevron. */
    actions?: ReactNode;
    /** In place of the chevron, or under the row where it would squeeze the title. */
    button?: ButtonProps | false;
    /** In place of the chevron, for a row that opens a menu or acts at once. */
    indicator?: IconName | null;
    /** Controls on a line of their own, under the row. */
    below?: ReactNode;
    /** Makes the row a checkbox. */
    isChecked?: boolean;
    onPress?(): void;
    onLongPress?(): void;
}

// Under this width, at the normal text size, a button beside a name leaves it no room.
const CRAMPED_WIDTH = 330;

/** A row of a plain list. It spans the screen, and brings its own side margins. */
export default function ListRow(props: Props): ReactElement {
    const {width, fontScale} = useWindowDimensions();
    const isCramped = width / fontScale < CRAMPED_WIDTH;
    const button = props.button && <Button compact variant="soft" {...props.button} />;
    const actions = props.actions || (!isCramped && button);
    const below = props.below || (isCramped && button);
    const {detail, isChecked, isDestructive, onPress, onLongPress} = props;
    const {indicator = isDestructive ? null : 'chevron-right'} = props;
    const isCheckbox = isChecked !== undefined;
    const content = (
        <>
            <RowLabel {...props} />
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
    main: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: 56,
        paddingVertical: spacing.md,
    },
    actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: spacing.sm},
    below: {paddingBottom: spacing.md},
});
